import type { Field, LengthUnit } from '@/contract/layers';
import { matchesName } from '@/domain/attributes/fieldKinds';

/** The layer setting that a length field is for. */
export type FieldRole = 'depthField' | 'diameterField';

const ROLE_PATTERNS: Record<FieldRole, RegExp> = {
  // "Cover" counts only by itself, because of canopy cover and manhole cover type.
  depthField: /depth|dpth|^(pipe ?)?(cover|bury|burial)( (m|cm|mm|ft|in))?$/,
  diameterField:
    /diam(?!ond)|\b(dia|dn)\b|^(pipe|main|nominal|nom) ?size( (mm|in))?$|^size( (mm|in))?$/,
};

/** A field that describes a length, or measures something other than the asset. */
const UNRELATED_PATTERN =
  /source|method|units?\b|accuracy|quality|date\b|type\b|sump|flood|flow|snow|water ?depth|(cover|lid) ?dia/;
const ELEVATION_PATTERN = /elev|\b(el|alt|altitude|rl|il|msl|asl|aod|ahd|navd|ngvd)\b/;
/** These are elevations unless the name also says depth, as in "Invert depth". */
const LEVEL_PATTERN = /invert|\b(inv|rim|level|lvl|z)\b/;

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['mm', /\b(mm|millimet(er|re)s?)\b/],
  ['cm', /\b(cm|centimet(er|re)s?)\b/],
  ['m', /\b(m|met(er|re)s?)\b/],
  ['ft', /\b(ft|feet|foot)\b/],
  ['in', /\binch(es)?\b|\bin$/],
];

export function isElevationField(field: Field): boolean {
  if (matchesName(field, ELEVATION_PATTERN)) return true;
  return matchesName(field, LEVEL_PATTERN) && !matchesName(field, ROLE_PATTERNS.depthField);
}

export function isNamedForRole(field: Field, role: FieldRole): boolean {
  return (
    matchesName(field, ROLE_PATTERNS[role]) &&
    !matchesName(field, UNRELATED_PATTERN) &&
    !isElevationField(field)
  );
}

export function findUnitInName(field: Field): LengthUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => matchesName(field, pattern))?.[0];
}
