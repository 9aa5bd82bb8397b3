import { z } from 'zod';

import { HttpError } from '../httpError';
import { MAX_SEARCH_TEXT_LENGTH } from '../limits';

/** `Number` alone would also accept an empty string and hexadecimal. */
const decimalSchema = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, 'expected a decimal number')
  .transform(Number);
const longitudeSchema = decimalSchema.refine(
  (lon) => Math.abs(lon) <= 180,
  'expected a longitude from -180 to 180',
);
const latitudeSchema = decimalSchema.refine(
  (lat) => Math.abs(lat) <= 90,
  'expected a latitude from -90 to 90',
);
const commaSeparatedSchema = z.string().transform((text) => text.split(','));

export const bboxSchema = commaSeparatedSchema
  .pipe(
    z.tuple(
      [longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema],
      'expected west,south,east,north',
    ),
  )
  .transform(([xmin, ymin, xmax, ymax]) => ({ xmin, ymin, xmax, ymax }))
  .refine(
    ({ xmin, ymin, xmax, ymax }) => xmin <= xmax && ymin <= ymax,
    'expected west <= east and south <= north',
  );

export const positionSchema = commaSeparatedSchema.pipe(
  z.tuple([longitudeSchema, latitudeSchema], 'expected lon,lat'),
);

export const searchTextSchema = z.string().trim().max(MAX_SEARCH_TEXT_LENGTH);

/** An empty value, as in `?cursor=`, is the same as an absent one. */
export function allowEmpty<T>(schema: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

/** Parses path parameters, a query or a body. The error names the first invalid parameter. */
export function parseParameters<T>(schema: z.ZodType<T>, parameters: unknown): T {
  const result = schema.safeParse(parameters ?? {});
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new HttpError('invalidParameter', `${String(path[0] ?? 'body')}: ${message}`);
}
