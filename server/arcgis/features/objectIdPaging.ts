import { z } from 'zod';

import { HttpError } from '../../httpError';
import { optionalBoolean, parseReply } from '../replySchemas';
import { loadServiceDocument } from '../serviceRequest';
import type { RecordPage } from './cursor';
import type { FeatureRecord } from './featureSet';
import { fetchFeatureSet, type LayerQuery } from './layerQuery';
import { assignUniqueIds } from './uniqueIds';

/** Oracle, under many geodatabases, refuses a longer `IN` list. */
const MAX_BATCH_SIZE = 1000;

const objectIdListSchema = z.object({
  objectIds: z.array(z.int()).nullable(),
  exceededTransferLimit: optionalBoolean,
});

/** Lists the ids of all matching records in ascending order. */
export async function loadObjectIds(
  { session, url, filter }: LayerQuery,
  forceRefresh: boolean,
): Promise<number[]> {
  const parameters = { ...filter, returnIdsOnly: 'true' };
  const json = await loadServiceDocument(session, url, { parameters, forceRefresh });
  const { objectIds, exceededTransferLimit } = parseReply(
    objectIdListSchema,
    json,
    'object id list',
  );
  if (exceededTransferLimit)
    throw new HttpError('upstreamFailed', 'The service truncated its list of objectIds');
  return [...new Set(objectIds)].sort((left, right) => left - right);
}

/** A listed record that the service does not return is acceptable only if it was just deleted. */
async function assertRecordsDeleted(query: LayerQuery, objectIds: number[]): Promise<void> {
  const currentIds = new Set(await loadObjectIds(query, true));
  const withheldCount = objectIds.filter((objectId) => currentIds.has(objectId)).length;
  if (withheldCount > 0) {
    throw new HttpError(
      'upstreamFailed',
      `The service did not return ${withheldCount} records that it lists`,
    );
  }
}

/** A truncated reply may end between two records that share an id. */
function removeLastObjectId(records: FeatureRecord[]): FeatureRecord[] {
  const earlierRecords = records.filter(({ objectId }) => objectId !== records.at(-1)?.objectId);
  return earlierRecords.length === 0 ? records : earlierRecords;
}

/** Asks again for the ids that a reply leaves out, since the real page limit may be unstated. */
async function fetchRecordsById(query: LayerQuery, objectIds: number[]): Promise<FeatureRecord[]> {
  if (objectIds.length === 0) return [];
  const { records, exceededTransferLimit } = await fetchFeatureSet(query, {
    where: query.filter.where,
    objectIds: objectIds.join(','),
  });
  const requestedIds = new Set<number | null>(objectIds);
  const requestedRecords = records.filter((record) => requestedIds.has(record.objectId));
  if (requestedRecords.length === 0) {
    await assertRecordsDeleted(query, objectIds);
    return [];
  }
  const completeRecords = exceededTransferLimit
    ? removeLastObjectId(requestedRecords)
    : requestedRecords;
  const receivedIds = new Set(completeRecords.map((record) => record.objectId));
  const missingIds = objectIds.filter((objectId) => !receivedIds.has(objectId));
  return [...completeRecords, ...(await fetchRecordsById(query, missingIds))];
}

/** Fetches the records that follow `lastObjectId`, or the first ones when it is null. */
export async function fetchPageByObjectIds(
  query: LayerQuery,
  lastObjectId: number | null,
  forceRefresh: boolean,
): Promise<RecordPage> {
  const objectIds = await loadObjectIds(query, forceRefresh);
  const remainingIds = objectIds.filter((objectId) => objectId > (lastObjectId ?? -Infinity));
  const batchSize = Math.min(
    query.layer.definition.maxRecordCount ?? MAX_BATCH_SIZE,
    MAX_BATCH_SIZE,
  );
  const records = await fetchRecordsById(query, remainingIds.slice(0, batchSize));
  const hasMore = remainingIds.length > batchSize;
  return {
    records: assignUniqueIds(records),
    nextPosition: hasMore ? { mode: 'objectIds', lastObjectId: remainingIds[batchSize - 1] } : null,
  };
}
