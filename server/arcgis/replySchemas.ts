import { z } from 'zod';

import { HttpError } from '../httpError';

/** For optional metadata, which ArcGIS omits, sets to null or fills with another type. */
export function ignoreInvalid<T>(schema: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return schema.optional().catch(undefined).optional();
}

/** For lists of optional metadata. Never use it for layers or features, which must not vanish. */
export function keepValidEntries<T>(entrySchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(ignoreInvalid(entrySchema))
    .catch([])
    .default([])
    .transform((entries) => entries.filter((entry) => entry !== undefined));
}

export const optionalText = ignoreInvalid(z.string().trim().min(1));
export const optionalNumber = ignoreInvalid(z.number());
export const optionalInteger = ignoreInvalid(z.number().int());
export const optionalBoolean = ignoreInvalid(z.boolean());
export const optionalObject = ignoreInvalid(z.record(z.string(), z.unknown()));

/** An identifier or domain code, which is a number in some replies and a string in others. */
export const codeSchema = z.union([z.string(), z.number()]).transform(String);

const MAX_ISO_DATE_MS = Date.UTC(9999, 11, 31);

/** Converts epoch milliseconds to an ISO date and time. */
export const timestampSchema = z
  .number()
  .min(0)
  .max(MAX_ISO_DATE_MS)
  .transform((epochMs) => new Date(epochMs).toISOString());

export function parseReply<T>(schema: z.ZodType<T>, json: unknown, replyName: string): T {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const location = path.length === 0 ? '' : ` at ${path.join('.')}`;
  throw new HttpError('upstreamFailed', `Invalid ${replyName} from ArcGIS${location}: ${message}`);
}
