import type { ReportItemKind } from './report';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_RECIPIENT_COUNT = 10;
export const MAX_RECIPIENT_TEXT_LENGTH = 5000;

export const MAX_ITEM_COUNTS: Record<ReportItemKind, number> = {
  photo: 20,
  measurement: 20,
  feature: 50,
};

/** Mail servers apply their limit to the encoded message, which is 37% larger than its files. */
export const MAX_MESSAGE_BYTES = 25_000_000;

/**
 * Android copies the body, as UTF-16, into one intent for each installed mail app, and all of them
 * must fit one Binder transaction of 1 MB.
 */
export const MAX_BODY_LENGTH = 100_000;

/**
 * 20 photos and 20 drawings at these sizes are 17 MB, or 23.3 MB encoded. That leaves 1.7 MB for
 * the body and the GIS file.
 */
export const PHOTO_JPEG_TARGET = { longSidePx: 2048, maxByteCount: 750_000 };
export const DRAWING_JPEG_TARGET = { longSidePx: 1200, maxByteCount: 100_000 };

/** A capture holds the full-size still, the overlay and two composed copies at the same time. */
export const MIN_FREE_BYTES_FOR_PHOTO = 20_000_000;
