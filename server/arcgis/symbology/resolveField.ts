import type { Field } from '@/contract/layers';

/** `$feature.NAME` or `$feature["NAME"]`, with an optional `return` and semicolon. */
const FIELD_EXPRESSION_PATTERN =
  /^(?:return\s+)?\$feature(?:\.([\p{L}\d_]+)|\[\s*["']([^"']+)["']\s*\])\s*;?$/iu;

/**
 * Returns `name` in the letter case of the layer's field, or null when the layer has no such
 * field. A layer that lists no fields cannot be checked, so `name` is then kept as it is.
 */
export function resolveField(name: string | null | undefined, fields: Field[]): string | null {
  if (!name) return null;
  if (fields.length === 0) return name;
  const lowerCaseName = name.toLowerCase();
  return fields.find((field) => field.name.toLowerCase() === lowerCaseName)?.name ?? null;
}

/**
 * Returns the field that a renderer or visual variable reads. `valueExpression` replaces `name`,
 * and is supported only when it does nothing but read a field. Arcade is never executed.
 */
export function resolveInputField(
  name: string | null | undefined,
  valueExpression: string | null | undefined,
  fields: Field[],
): string | null {
  const expression = valueExpression?.trim();
  if (!expression) return resolveField(name, fields);
  const match = FIELD_EXPRESSION_PATTERN.exec(expression);
  return match && resolveField(match[1] ?? match[2], fields);
}
