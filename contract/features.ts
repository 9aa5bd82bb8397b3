import { z } from 'zod';

import type { Geometry } from './geometry';

export type AttributeValue = string | number | null;

/** Raw values, keyed by the exact `name` of the layer's fields. */
export type Attributes = Record<string, AttributeValue>;

export interface Feature {
  objectId: number;
  geometry: Geometry;
  attributes: Attributes;
}

/** Validates the envelope only: a schema per feature costs about ten times `JSON.parse`. */
export const featurePageEnvelopeSchema = z.object({
  features: z.custom<unknown[]>(Array.isArray),
  nextCursor: z.string().nullable(),
  /** Records of this page that have no usable geometry and are absent from `features`. */
  omittedFeatureCount: z.number().int(),
});

export interface FeaturePage extends z.infer<typeof featurePageEnvelopeSchema> {
  features: Feature[];
}

export const featureCountSchema = z.object({ featureCount: z.number().int() });
export type FeatureCount = z.infer<typeof featureCountSchema>;

export const objectIdListSchema = z.object({ objectIds: z.array(z.number()) });
export type ObjectIdList = z.infer<typeof objectIdListSchema>;

export function isAttributeValue(value: unknown): value is AttributeValue {
  return typeof value === 'string' || typeof value === 'number' || value === null;
}
