import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import { z } from 'zod';

import type { AttributeValue, Feature } from '@/contract/features';
import type { GeometryType } from '@/contract/layers';
import { getGeometryType } from '@/domain/geometry/geometryType';

import { inferLayer, type LayerInput } from './content/inferLayer';
import type { PortalLayer } from './content/portalMap';

const FILE_NAME_PATTERN = /\.(geo)?json$/i;
const GEOMETRY_LABELS = { point: 'points', polyline: 'lines', polygon: 'areas' };
const COORDINATE_MESSAGE = 'Expected WGS84 longitude and latitude in degrees';

const positionSchema = z
  .array(z.number())
  .min(2)
  .refine(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90, COORDINATE_MESSAGE)
  .transform((position) => position.slice(0, 3));
const pathSchema = z.array(positionSchema);
const ringsSchema = z.array(pathSchema.min(4));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: pathSchema }),
  z.object({ type: z.literal('LineString'), coordinates: pathSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(pathSchema.min(2)) }),
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
]);

const geometryCollectionSchema = z.object({
  type: z.literal('GeometryCollection'),
  geometries: z.array(geometrySchema),
});

function convertProperty(value: unknown): AttributeValue {
  const isScalar = value === null || typeof value === 'string' || typeof value === 'number';
  return isScalar ? value : JSON.stringify(value);
}

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      geometry: z.discriminatedUnion('type', [geometrySchema, geometryCollectionSchema]).nullish(),
      properties: z.record(z.string(), z.unknown().transform(convertProperty)).nullish(),
    }),
  ),
});

/** Skips records without coordinates, which no spatial query could return. */
function parseFeatures(text: string): Feature[] {
  const { data: collection, error } = featureCollectionSchema.safeParse(JSON.parse(text));
  if (error) throw new Error(`${error.issues[0].message} at "${error.issues[0].path.join('.')}"`);
  return collection.features
    .flatMap(({ geometry, properties }) => {
      if (!geometry) return [];
      const members = geometry.type === 'GeometryCollection' ? geometry.geometries : [geometry];
      return members.map((member) => ({ geometry: member, attributes: properties ?? {} }));
    })
    .filter(({ geometry }) => geometry.coordinates.length > 0)
    .map((feature, index) => ({ objectId: index + 1, ...feature }));
}

function readFeatures(filePath: string): Feature[] {
  try {
    return parseFeatures(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath} as a GeoJSON FeatureCollection. ${cause}`, { cause });
  }
}

/** An ArcGIS layer has one geometry type, so a mixed file becomes several layers. */
function splitByGeometryType(name: string, features: Feature[]): LayerInput[] {
  const types = new Set<GeometryType>(features.map(({ geometry }) => getGeometryType(geometry)));
  if (types.size <= 1) return [{ name, features }];
  return [...types].map((type) => ({
    name: `${name} (${GEOMETRY_LABELS[type]})`,
    features: features.filter(({ geometry }) => getGeometryType(geometry) === type),
  }));
}

/** Converts a path such as `data/sanitary_mains.geojson` to `Sanitary mains`. */
export function convertPathToTitle(filePath: string): string {
  const baseName = path.basename(path.resolve(filePath)).replace(FILE_NAME_PATTERN, '');
  const words = baseName.replace(/[_-]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Reads each `.geojson` or `.json` file of `directory` as a layer with its own colour. */
export function readGeoJsonDirectory(directory: string): PortalLayer[] {
  const fileNames = readdirSync(directory).filter(
    (fileName) => FILE_NAME_PATTERN.test(fileName) && !fileName.startsWith('.'),
  );
  const layers = fileNames
    .sort()
    .map((fileName) => path.join(directory, fileName))
    .flatMap((filePath) =>
      splitByGeometryType(convertPathToTitle(filePath), readFeatures(filePath)),
    )
    .map(inferLayer);
  if (layers.every(({ features }) => features.length === 0)) {
    throw new Error(`${directory} has no .geojson or .json file with a feature that has geometry`);
  }
  return layers;
}
