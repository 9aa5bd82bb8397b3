import type { Feature } from '@/contract/features';
import type { Field, Layer } from '@/contract/layers';

import { isAssetIdField, isNominalField } from './fieldKinds';
import { formatAttribute, type FieldFormat } from './formatAttribute';

/** The part of `Layer` and `MapLayer` that describes attributes. */
export type AttributeSchema = Pick<
  Layer,
  'fields' | 'displayField' | 'subtypeField' | 'subtypes' | 'popup'
>;

type DescribedFeature = Pick<Feature, 'objectId' | 'attributes'>;

export interface AttributeRow {
  name: string;
  label: string;
  /** Null when nothing is recorded. */
  value: string | null;
}

export interface FeatureDescription {
  title: string;
  rows: AttributeRow[];
}

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
const DEFAULT_FORMAT: FieldFormat = {
  decimalPlaces: null,
  hasDigitSeparator: true,
  isTimeVisible: true,
};

/** Ignores inherited properties, since a key such as `constructor` can come from the data. */
function getOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}

function findField(layer: AttributeSchema, name: string | null): Field | undefined {
  const lowerCaseName = name?.toLowerCase();
  return layer.fields.find((field) => field.name.toLowerCase() === lowerCaseName);
}

function findDomainLabel(
  { subtypeField, subtypes }: AttributeSchema,
  { attributes }: DescribedFeature,
  field: Field,
): string | undefined {
  const subtypeCode = subtypeField === null ? null : String(attributes[subtypeField]);
  const subtype = subtypes.find(({ code }) => code === subtypeCode);
  if (subtype && field.name === subtypeField) return subtype.name;
  const subtypeLabels = subtype && getOwnValue(subtype.codedValuesByField, field.name);
  return getOwnValue(subtypeLabels ?? field.codedValues ?? {}, String(attributes[field.name]));
}

/** Map Viewer turns the digit separator on for every number by default, years and ids included. */
function getFieldFormat(layer: AttributeSchema, field: Field): FieldFormat {
  const isNumeric = field.type === 'integer' || field.type === 'double';
  if (isNumeric && isNominalField(field)) return { ...DEFAULT_FORMAT, hasDigitSeparator: false };
  return layer.popup?.fields.find(({ name }) => name === field.name) ?? DEFAULT_FORMAT;
}

function formatField(
  layer: AttributeSchema,
  feature: DescribedFeature,
  field: Field | undefined,
  locale: string,
): string | null {
  const value = field && getOwnValue(feature.attributes, field.name);
  if (!field || value === undefined || value === null) return null;
  const text =
    findDomainLabel(layer, feature, field) ??
    formatAttribute(value, field.type, getFieldFormat(layer, field), locale);
  return text.trim() || null;
}

/** Returns null when no placeholder has a value, since the text then identifies no feature. */
function fillTitleTemplate(
  layer: AttributeSchema,
  feature: DescribedFeature,
  locale: string,
): string | null {
  let hasValue = false;
  const template = layer.popup?.titleTemplate ?? '';
  const title = template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => {
    const value = formatField(layer, feature, findField(layer, name), locale);
    hasValue ||= value !== null;
    return value ?? '';
  });
  return hasValue ? title.trim() : null;
}

/** Returns the popup title, else the display field, else an asset id, else the object id. */
export function getFeatureTitle(
  layer: AttributeSchema,
  feature: DescribedFeature,
  locale: string,
): string {
  return (
    fillTitleTemplate(layer, feature, locale) ??
    formatField(layer, feature, findField(layer, layer.displayField), locale) ??
    formatField(layer, feature, layer.fields.find(isAssetIdField), locale) ??
    String(feature.objectId)
  );
}

/** Presents a feature as its popup does, or with every field when the layer has no popup fields. */
export function describeFeature(
  layer: AttributeSchema,
  feature: DescribedFeature,
  locale: string,
): FeatureDescription {
  const visibleFields = layer.popup?.fields.length
    ? layer.popup.fields
    : layer.fields.map(({ name, alias }) => ({ name, label: alias }));
  const rows = visibleFields.map(({ name, label }) => ({
    name,
    label: label || name,
    value: formatField(layer, feature, findField(layer, name), locale),
  }));
  return { title: getFeatureTitle(layer, feature, locale), rows };
}
