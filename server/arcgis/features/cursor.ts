import { z } from 'zod';

import { MAX_PAGE_COUNT } from '../../limits';
import type { IdentifiedRecord } from './uniqueIds';

const pagePositionSchema = z.discriminatedUnion('mode', [
  /** `offset` is the index of the last record delivered, whose id is `lastObjectId`. */
  z.object({ mode: z.literal('offset'), offset: z.int32().min(0), lastObjectId: z.int() }),
  z.object({ mode: z.literal('objectIds'), lastObjectId: z.int() }),
  z.object({ mode: z.literal('inline'), offset: z.int32().min(0) }),
]);
export type PagePosition = z.infer<typeof pagePositionSchema>;

export interface RecordPage {
  records: IdentifiedRecord[];
  nextPosition: PagePosition | null;
}

const decodedCursorSchema = z.object({
  pageIndex: z.int().min(1).lt(MAX_PAGE_COUNT),
  position: pagePositionSchema,
});
export type FeatureCursor = z.infer<typeof decodedCursorSchema>;

export function encodeCursor(cursor: FeatureCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** A cursor holds only integers, so a forged one can select a page but cannot alter the query. */
export const featureCursorSchema = z.base64url().transform((text, context) => {
  try {
    return decodedCursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    context.addIssue('expected the nextCursor of the previous page');
    return z.NEVER;
  }
});
