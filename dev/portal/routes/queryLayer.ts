import { geojsonToArcGIS } from '@terraformer/arcgis';
import { bboxPolygon } from '@turf/bbox-polygon';
import { booleanIntersects } from '@turf/boolean-intersects';
import type { Request } from 'express';
import { z } from 'zod';

import type { Feature } from '@/contract/features';
import type { Extent, Geometry } from '@/contract/geometry';
import { computeGeometryExtent, doExtentsIntersect } from '@/domain/geodesy/extents';

import type { PortalLayer } from '../content/portalMap';
import {
  DEFAULT_MAX_RECORD_COUNT,
  formatLayerSchema,
  getObjectIdField,
  WGS84,
} from '../formats/formatLayer';
import { parseParameters } from './arcgisProtocol';
import { createQueryError, parseWhereClause, requireField } from './parseWhereClause';

const numberListSchema = z
  .string()
  .transform((list) => list.split(',').map(Number))
  .pipe(z.array(z.number()));

const querySchema = z.object({
  where: z.string().default('1=1'),
  objectIds: numberListSchema.optional(),
  geometry: z.string().optional(),
  outFields: z.string().optional(),
  outSR: z.literal('4326').optional(),
  orderByFields: z.string().optional(),
  returnGeometry: z.stringbool().default(true),
  returnZ: z.stringbool().default(false),
  returnCountOnly: z.stringbool().default(false),
  returnIdsOnly: z.stringbool().default(false),
  resultOffset: z.coerce.number().int().min(0).default(0),
  resultRecordCount: z.coerce.number().int().min(1).optional(),
});
type Query = z.infer<typeof querySchema>;

/** A real service would assume its own coordinate system, so `inSR` is required here. */
const spatialFilterSchema = z.object({
  geometry: numberListSchema
    .pipe(z.array(z.number()).length(4))
    .transform(([xmin, ymin, xmax, ymax]) => ({ xmin, ymin, xmax, ymax })),
  geometryType: z.literal('esriGeometryEnvelope'),
  inSR: z.literal('4326'),
  spatialRel: z.literal('esriSpatialRelIntersects').optional(),
});

/** Bounds decide most features, and the exact test is much slower. */
function intersectsEnvelope(geometry: Geometry, envelope: Extent): boolean {
  const bounds = computeGeometryExtent(geometry);
  if (!doExtentsIntersect(bounds, envelope)) return false;
  const { xmin, ymin, xmax, ymax } = envelope;
  const isInside =
    bounds.xmin >= xmin && bounds.xmax <= xmax && bounds.ymin >= ymin && bounds.ymax <= ymax;
  return isInside || booleanIntersects(geometry, bboxPolygon([xmin, ymin, xmax, ymax]));
}

function selectFeatures(request: Request, query: Query, layer: PortalLayer): Feature[] {
  const envelope = query.geometry && parseParameters(request, spatialFilterSchema).geometry;
  return layer.features
    .filter(parseWhereClause(query.where, layer))
    .filter(({ objectId }) => query.objectIds?.includes(objectId) ?? true)
    .filter(({ geometry }) => !envelope || intersectsEnvelope(geometry, envelope))
    .sort((first, second) => first.objectId - second.objectId);
}

function removeZ(geometry: Geometry): Geometry {
  return JSON.parse(JSON.stringify(geometry), (_key, value) =>
    Array.isArray(value) && typeof value[0] === 'number' ? value.slice(0, 2) : value,
  );
}

function formatFeatures(features: Feature[], query: Query, layer: PortalLayer): object[] {
  const objectIdField = getObjectIdField(layer);
  const fieldNames =
    query.outFields === '*'
      ? [objectIdField, ...layer.fields.map(({ name }) => name)]
      : (query.outFields ?? objectIdField).split(',').map((name) => requireField(name, layer));
  const isZRemoved = layer.hasZ && !query.returnZ;
  return features.map(({ objectId, attributes, geometry }) => {
    const values = { ...attributes, [objectIdField]: objectId };
    const esriGeometry = geojsonToArcGIS(isZRemoved ? removeZ(geometry) : geometry);
    return {
      attributes: Object.fromEntries(fieldNames.map((name) => [name, values[name] ?? null])),
      // A feature set states these two properties once, for all of its geometries.
      geometry: query.returnGeometry
        ? { ...esriGeometry, spatialReference: undefined, hasZ: undefined }
        : undefined,
    };
  });
}

/** Answers `FeatureServer/LAYER_INDEX/query`, always in the order of object ids. */
export function queryLayer(request: Request, layer: PortalLayer): object {
  const query = parseParameters(request, querySchema);
  if (query.orderByFields) requireField(query.orderByFields.replace(/ ASC$/i, ''), layer);
  const matches = selectFeatures(request, query, layer);
  const objectIdFieldName = getObjectIdField(layer);
  if (query.returnCountOnly) return { count: matches.length };
  if (query.returnIdsOnly) {
    return { objectIdFieldName, objectIds: matches.map(({ objectId }) => objectId) };
  }
  if (query.returnGeometry && !query.outSR) throw createQueryError("'outSR' must be 4326");

  const maxRecordCount = layer.maxRecordCount ?? DEFAULT_MAX_RECORD_COUNT;
  const pageEnd =
    query.resultOffset + Math.min(query.resultRecordCount ?? Infinity, maxRecordCount);
  return {
    ...formatLayerSchema(layer),
    objectIdFieldName,
    spatialReference: WGS84,
    hasZ: (layer.hasZ && query.returnZ) || undefined,
    features: formatFeatures(matches.slice(query.resultOffset, pageEnd), query, layer),
    exceededTransferLimit: pageEnd < matches.length || undefined,
  };
}
