import { z } from 'zod';

import type { Attributes, AttributeValue } from '@/contract/features';
import type { Geometry } from '@/contract/geometry';
import type { Field } from '@/contract/layers';

import { hasEllipsoidalHeights } from '../layers/elevation';
import { findField } from '../layers/fields';
import type { ResolvedLayer } from '../layers/resolveLayer';
import { optionalBoolean, optionalText, parseReply } from '../replySchemas';
import { convertGeometry, isObject, type VertexFormat } from './geometry';
import { selectProjection, spatialReferenceSchema } from './spatialReference';

/** Features are checked by hand: a schema for each costs about ten times `JSON.parse`. */
const featureSetSchema = z.object({
  features: z.custom<unknown[]>(Array.isArray, 'expected an array'),
  spatialReference: spatialReferenceSchema.nullish(),
  transform: z.null('quantized coordinates are not supported').optional(),
  objectIdFieldName: optionalText,
  hasZ: optionalBoolean,
  hasM: optionalBoolean,
  exceededTransferLimit: z.boolean().nullish(),
});

/** A row as the service has it: its id may be absent or repeated, and its geometry unusable. */
export interface FeatureRecord {
  objectId: number | null;
  geometry: Geometry | null;
  attributes: Attributes;
}

export interface FeatureSet {
  records: FeatureRecord[];
  /** Null when the reply does not say. */
  exceededTransferLimit: boolean | null;
}

function convertValue(value: unknown): AttributeValue {
  const isPlain = typeof value === 'string' || typeof value === 'number' || value === null;
  return isPlain ? value : JSON.stringify(value);
}

/** Returns a function that keys attributes by the exact names of `fields`. */
function createAttributeConverter(fields: Field[]): (json: unknown) => Attributes {
  const fieldNames = new Map(fields.map(({ name }) => [name.toLowerCase(), name]));
  for (const { name } of fields) fieldNames.set(name, name);

  return (json) => {
    const attributes: Attributes = {};
    if (!isObject(json)) return attributes;
    for (const key in json) {
      attributes[fieldNames.get(key) ?? fieldNames.get(key.toLowerCase()) ?? key] = convertValue(
        json[key],
      );
    }
    return attributes;
  };
}

function readObjectId(value: unknown): number | null {
  const objectId = typeof value === 'string' && value !== '' ? Number(value) : value;
  return typeof objectId === 'number' && Number.isSafeInteger(objectId) ? objectId : null;
}

function readVertexFormat(
  featureSet: z.infer<typeof featureSetSchema>,
  { definition, source }: ResolvedLayer,
): VertexFormat {
  // A query asks for WGS84, whereas a collection is stored in the system of its definition.
  const defaultReference =
    source.kind === 'inline' ? definition.extent?.spatialReference : undefined;
  const { hasZ = false, hasM = false } =
    featureSet.hasZ || featureSet.hasM ? featureSet : definition;
  return {
    projectToWgs84: selectProjection(featureSet.spatialReference ?? defaultReference),
    hasZ,
    hasM,
    keepsZ: !hasEllipsoidalHeights(definition),
  };
}

/** Parses a query reply or the `featureSet` of a collection. Every row yields one record. */
export function parseFeatureSet(json: unknown, layer: ResolvedLayer): FeatureSet {
  const featureSet = parseReply(featureSetSchema, json, 'feature set');
  const exceededTransferLimit = featureSet.exceededTransferLimit ?? null;
  // An empty reply may name the layer's own system instead of the requested one.
  if (featureSet.features.length === 0) return { records: [], exceededTransferLimit };

  const format = readVertexFormat(featureSet, layer);
  const convertAttributes = createAttributeConverter(layer.fields);
  const { objectIdFieldName } = featureSet;
  const objectIdField =
    layer.objectIdField ?? findField(layer.fields, objectIdFieldName)?.name ?? objectIdFieldName;
  const records = featureSet.features.map((row) => {
    const feature = isObject(row) ? row : {};
    const attributes = convertAttributes(feature.attributes);
    return {
      objectId: objectIdField === undefined ? null : readObjectId(attributes[objectIdField]),
      geometry: convertGeometry(feature.geometry, format),
      attributes,
    };
  });
  return { records, exceededTransferLimit };
}
