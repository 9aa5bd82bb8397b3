import { isAttributeValue, type Feature } from '@/contract/features';

/** The number of array levels above a position, for each geometry type. */
const NESTING_DEPTH_BY_TYPE = new Map<unknown, number>([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isPosition(values: unknown[]): boolean {
  const lon = values[0];
  const lat = values[1];
  if (typeof lon !== 'number' || typeof lat !== 'number') return false;
  const isInRange = lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90;
  return isInRange && (values.length === 2 || Number.isFinite(values[2]));
}

function areCoordinates(value: unknown, nestingDepth: number): boolean {
  if (!Array.isArray(value) || value.length === 0) return false;
  if (nestingDepth === 0) return isPosition(value);
  return value.every((child) => areCoordinates(child, nestingDepth - 1));
}

function isGeometry(value: unknown): boolean {
  if (!isRecord(value)) return false;
  const nestingDepth = NESTING_DEPTH_BY_TYPE.get(value.type);
  return nestingDepth !== undefined && areCoordinates(value.coordinates, nestingDepth);
}

/** Checks a feature once, at download. A zod schema costs about 25 times as much. */
export function isFeature(value: unknown): value is Feature {
  return (
    isRecord(value) &&
    Number.isSafeInteger(value.objectId) &&
    isGeometry(value.geometry) &&
    isRecord(value.attributes) &&
    Object.values(value.attributes).every(isAttributeValue)
  );
}
