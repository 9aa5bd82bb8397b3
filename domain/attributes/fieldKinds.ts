import type { Field } from '@/contract/layers';

const ASSET_ID_PATTERN = /\b(asset|facility|feature|pipe|unit)?(id|identifier)\b/;
const OTHER_ID_PATTERN = /\b(objectid|[fo]id|code|zip)\b|\b(no|num|number)$/;
const YEAR_PATTERN = /year|\byr|yr\b/;

/** Converts `assetID`, `ASSET_ID` and `Asset ID` to `asset id`. */
function separateWords(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** Tests `pattern` against the lower-case words of the field's name and of its alias. */
export function matchesName({ name, alias }: Field, pattern: RegExp): boolean {
  return pattern.test(separateWords(name)) || pattern.test(separateWords(alias));
}

/** Whether the field holds an identifier that people assigned, unlike an object id or a GUID. */
export function isAssetIdField(field: Field): boolean {
  return field.type !== 'id' && matchesName(field, ASSET_ID_PATTERN);
}

/** Whether the field's numbers are years or identifiers, which take no digit separator. */
export function isNominalField(field: Field): boolean {
  const patterns = [ASSET_ID_PATTERN, OTHER_ID_PATTERN, YEAR_PATTERN];
  return patterns.some((pattern) => matchesName(field, pattern));
}
