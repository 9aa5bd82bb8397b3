import { createHash } from 'node:crypto';

import type { FeatureRecord } from './featureSet';

const CONTENT_ID_BYTE_COUNT = 6;

export interface IdentifiedRecord extends FeatureRecord {
  objectId: number;
}

/** The same for one record in every bbox, and negative so that it differs from every real id. */
function computeContentId({ geometry, attributes }: FeatureRecord): number {
  const digest = createHash('sha256')
    .update(JSON.stringify([geometry, attributes]))
    .digest();
  return -1 - digest.readUIntBE(0, CONTENT_ID_BYTE_COUNT);
}

/**
 * The app stores one feature per object id, so a record whose id is absent or repeated (as in a
 * join or a database view) gets one derived from its content. Exact copies are dropped.
 */
export function assignUniqueIds(records: FeatureRecord[]): IdentifiedRecord[] {
  const recordsById = new Map<number, IdentifiedRecord>();
  for (const record of records) {
    let objectId = record.objectId ?? computeContentId(record);
    const earlierRecord = recordsById.get(objectId);
    if (earlierRecord !== undefined) {
      objectId = computeContentId(record);
      if (objectId === computeContentId(earlierRecord)) continue;
    }
    recordsById.set(objectId, {
      objectId,
      geometry: record.geometry,
      attributes: record.attributes,
    });
  }
  return [...recordsById.values()];
}
