import { z } from 'zod';

import { isAttributeValue, type Attributes } from '@/contract/features';
import type { Geometry } from '@/contract/geometry';

import { hasEllipsoidalHeights } from '../layers/elevation';
import type { FieldFinder } from '../layers/fields';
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

function areAttributesValid(
  json: Record<string, unknown>,
  findField: FieldFinder,
): json is Attributes {
  for (const key in json) {
    if (findField(key)?.name !== key || !isAttributeValue(json[key])) return false;
  }
  return true;
}

/** Keys attributes by the exact field names. Most replies already do, and then nothing is copied. */
function convertAttributes(json: unknown, findField: FieldFinder): Attributes {
  if (!isObject(json)) return {};
  if (areAttributesValid(json, findField)) return json;
  return Object.fromEntries(
    Object.entries(json).map(([key, value]) => [
      findField(key)?.name ?? key,
      isAttributeValue(value) ? value : JSON.stringify(value),
    ]),
  );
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
  const { objectIdFieldName } = featureSet;
  const objectIdField =
    layer.objectIdField ?? layer.findField(objectIdFieldName)?.name ?? objectIdFieldName;
  const records = featureSet.features.map((row) => {
    const feature = isObject(row) ? row : {};
    const attributes = convertAttributes(feature.attributes, layer.findField);
    return {
      objectId: objectIdField === undefined ? null : readObjectId(attributes[objectIdField]),
      geometry: convertGeometry(feature.geometry, format),
      attributes,
    };
  });
  return { records, exceededTransferLimit };
}
