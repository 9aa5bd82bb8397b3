import type { Feature } from '@/contract/features';
import type { Field } from '@/contract/layers';
import {
  createLengthReader,
  DEPTH_RANGE_M,
  DIAMETER_RANGE_M,
} from '@/domain/depth/readLengthAttribute';
import { getFirstVertex } from '@/domain/geometry/geometryPoints';
import type { LengthFieldMapping, MapLayer } from '@/domain/layers/mapLayer';

import type { FieldRole } from './fieldNames';

const RANGES_M = { depthField: DEPTH_RANGE_M, diameterField: DIAMETER_RANGE_M };

export interface LayerSample {
  layer: MapLayer;
  features: readonly Feature[];
}

export interface FieldSample {
  /** The value as recorded, or its domain label. */
  text: string;
  /** Null when the value counts as missing. */
  lengthM: number | null;
}

export function listLengthFields({ fields }: MapLayer): Field[] {
  return fields.filter(({ type }) => type === 'double' || type === 'integer' || type === 'string');
}

/** Maps each distinct value of `field` to one feature that has it. */
export function groupByValue(features: readonly Feature[], field: Field): Map<string, Feature> {
  const featuresByText = new Map<string, Feature>();
  for (const feature of features) {
    const code = String(feature.attributes[field.name] ?? '');
    if (code.trim()) featuresByText.set(field.codedValues?.[code] ?? code, feature);
  }
  return featuresByText;
}

/** Lists the distinct values of `field` with the length that the app would read from each. */
export function listFieldSamples(
  { layer, features }: LayerSample,
  role: FieldRole,
  field: Field,
  mapping: LengthFieldMapping,
): FieldSample[] {
  const readLength = createLengthReader(layer, mapping, RANGES_M[role]);
  return [...groupByValue(features, field)].map(([text, { attributes }]) => ({
    text,
    lengthM: readLength(attributes),
  }));
}

export function listZSamples(features: readonly Feature[]): number[] {
  return [...new Set(features.flatMap(({ geometry }) => getFirstVertex(geometry).z ?? []))];
}
