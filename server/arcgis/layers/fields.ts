import { z } from 'zod';

import type { Field, Layer, Subtype } from '@/contract/layers';

import { codeSchema, ignoreInvalid, keepValidEntries, optionalText } from '../replySchemas';

const FIELD_TYPES = new Map<string | undefined, Field['type']>([
  ['esriFieldTypeOID', 'id'],
  ['esriFieldTypeGlobalID', 'id'],
  ['esriFieldTypeGUID', 'id'],
  ['esriFieldTypeSmallInteger', 'integer'],
  ['esriFieldTypeInteger', 'integer'],
  ['esriFieldTypeBigInteger', 'integer'],
  ['esriFieldTypeSingle', 'double'],
  ['esriFieldTypeDouble', 'double'],
  ['esriFieldTypeDate', 'date'],
  ['esriFieldTypeDateOnly', 'dateOnly'],
  ['esriFieldTypeTimeOnly', 'timeOnly'],
  ['esriFieldTypeTimestampOffset', 'timestamp'],
]);
/** A query returns no value for these. */
const BINARY_FIELD_TYPE = /^esriFieldType(Geometry|Blob|Raster)$/;

const domainSchema = z.object({
  type: optionalText,
  codedValues: keepValidEntries(z.object({ code: codeSchema, name: codeSchema })),
});
type Domain = z.infer<typeof domainSchema>;

const subtypeProperties = {
  name: optionalText,
  domains: ignoreInvalid(z.record(z.string(), ignoreInvalid(domainSchema))),
};

/** The part of a layer definition that describes its attributes. */
export const attributeDefinitionSchema = z.object({
  fields: keepValidEntries(
    z.object({
      name: z.string(),
      alias: optionalText,
      type: optionalText,
      domain: ignoreInvalid(domainSchema),
    }),
  ),
  objectIdField: optionalText,
  displayField: optionalText,
  subtypeField: optionalText,
  /** The name of `subtypeField` in a map service. */
  subtypeFieldName: optionalText,
  subtypes: keepValidEntries(z.object({ code: codeSchema, ...subtypeProperties })),
  typeIdField: optionalText,
  types: keepValidEntries(z.object({ id: codeSchema, ...subtypeProperties })),
});
type AttributeDefinition = z.infer<typeof attributeDefinitionSchema>;

export type FieldFinder = (name: string | undefined) => Field | undefined;

/** ArcGIS refers to one field with different capitals in different places. An exact match wins. */
export function createFieldFinder(fields: Field[]): FieldFinder {
  const fieldsByName = new Map(fields.map((field) => [field.name.toLowerCase(), field]));
  for (const field of fields) fieldsByName.set(field.name, field);
  return (name) =>
    name === undefined
      ? undefined
      : (fieldsByName.get(name) ?? fieldsByName.get(name.toLowerCase()));
}

function convertCodedValues(domain: Domain): Record<string, string> {
  return Object.fromEntries(domain.codedValues.map(({ code, name }) => [code, name]));
}

export function normalizeFields(definition: AttributeDefinition): Field[] {
  return definition.fields
    .filter(({ type }) => !BINARY_FIELD_TYPE.test(type ?? ''))
    .map(({ name, alias, type, domain }) => ({
      name,
      alias: alias ?? name,
      type: FIELD_TYPES.get(type) ?? 'string',
      codedValues: domain?.codedValues.length ? convertCodedValues(domain) : null,
    }));
}

export function findObjectIdField(
  definition: AttributeDefinition,
  findField: FieldFinder,
): string | null {
  const name =
    definition.objectIdField ??
    definition.fields.find(({ type }) => type === 'esriFieldTypeOID')?.name;
  return findField(name)?.name ?? name ?? null;
}

function normalizeSubtype(
  { code, name, domains }: AttributeDefinition['subtypes'][number],
  findField: FieldFinder,
): Subtype {
  const entries = Object.entries(domains ?? {}).flatMap(([fieldName, domain]) => {
    const field = findField(fieldName);
    const isInherited = domain === undefined || domain.type === 'inherited';
    return field === undefined || isInherited ? [] : [[field.name, convertCodedValues(domain)]];
  });
  return { code, name: name ?? code, codedValuesByField: Object.fromEntries(entries) };
}

/** Geodatabase subtypes take precedence over `types`, which may only list editing templates. */
export function normalizeSubtypes(
  definition: AttributeDefinition,
  findField: FieldFinder,
): Pick<Layer, 'subtypeField' | 'subtypes'> {
  const subtypeField = findField(definition.subtypeField ?? definition.subtypeFieldName);
  const typeIdField = findField(definition.typeIdField);
  const hasSubtypes = subtypeField !== undefined && definition.subtypes.length > 0;
  if (!hasSubtypes && typeIdField !== undefined) {
    const subtypes = definition.types.map((type) =>
      normalizeSubtype({ ...type, code: type.id }, findField),
    );
    return { subtypeField: typeIdField.name, subtypes };
  }
  if (subtypeField === undefined) return { subtypeField: null, subtypes: [] };
  const subtypes = definition.subtypes.map((subtype) => normalizeSubtype(subtype, findField));
  return { subtypeField: subtypeField.name, subtypes };
}
