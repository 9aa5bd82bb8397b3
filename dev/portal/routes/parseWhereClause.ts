import type { Feature } from '@/contract/features';

import type { PortalLayer } from '../content/portalMap';
import { getObjectIdField } from '../formats/formatLayer';
import { ArcgisError } from './arcgisProtocol';

type FeatureFilter = (feature: Feature) => boolean;
type Operand = string | number;

const COMPARISON_PATTERN = /^(\w+)\s*(<>|<=|>=|=|<|>)\s*(?:'([^']*)'|(-?[\d.]+))$/;

const OPERATORS: Record<string, (left: Operand, right: Operand) => boolean> = {
  '=': (left, right) => left === right,
  '<>': (left, right) => left !== right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

export function createQueryError(detail: string): ArcgisError {
  const message = 'Cannot perform query. Invalid query parameters.';
  return new ArcgisError(400, message, { details: [detail] });
}

/** Returns the layer's spelling of `name`, or throws ArcGIS error 400. */
export function requireField(name: string, layer: PortalLayer): string {
  const names = [getObjectIdField(layer), ...layer.fields.map((field) => field.name)];
  const fieldName = names.find((candidate) => candidate.toLowerCase() === name.toLowerCase());
  if (!fieldName) throw createQueryError(`Invalid field: ${name}`);
  return fieldName;
}

function parseComparison(comparison: string, layer: PortalLayer): FeatureFilter {
  if (comparison === '1=1') return () => true;
  const match = COMPARISON_PATTERN.exec(comparison);
  if (!match) throw createQueryError(`Unsupported where clause: ${comparison}`);
  const [, name, operator, text, digits] = match;
  const fieldName = requireField(name, layer);
  const isObjectId = fieldName === getObjectIdField(layer);
  return ({ objectId, attributes }) => {
    const value = isObjectId ? objectId : (attributes[fieldName] ?? null);
    return value !== null && OPERATORS[operator](value, text ?? Number(digits));
  };
}

/** Supports comparisons of a field with a literal, joined by AND and optionally in parentheses. */
export function parseWhereClause(whereClause: string, layer: PortalLayer): FeatureFilter {
  const filters = whereClause
    .split(/\sAND\s/i)
    .map((comparison) => parseComparison(comparison.replace(/^[\s(]+|[\s)]+$/g, ''), layer));
  return (feature) => filters.every((matches) => matches(feature));
}
