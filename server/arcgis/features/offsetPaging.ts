import { HttpError } from '../../httpError';
import { MAX_PAGE_SIZE } from '../../limits';
import type { PagePosition, RecordPage } from './cursor';
import type { FeatureRecord } from './featureSet';
import { fetchFeatureSet, type LayerQuery } from './layerQuery';
import { fetchPageByObjectIds } from './objectIdPaging';
import { assignUniqueIds, type IdentifiedRecord } from './uniqueIds';

/** The smallest default of `maxRecordCount`, for servers too old to state theirs. */
const DEFAULT_PAGE_SIZE = 500;

type OffsetPosition = Extract<PagePosition, { mode: 'offset' }>;

/** Returns null when the service cannot page in a stable order. */
function buildPagingParameters(
  { layer }: LayerQuery,
  offset: number,
  pageSize: number,
): Record<string, string> | null {
  const { supportsPagination = false, supportsOrderBy = true } =
    layer.definition.advancedQueryCapabilities ?? {};
  if (!supportsPagination || !supportsOrderBy || layer.objectIdField === null) return null;
  return {
    orderByFields: layer.objectIdField,
    resultOffset: String(offset),
    resultRecordCount: String(pageSize),
  };
}

/** Records that share an id have no stable order, so an offset could skip one of them. */
function hasAscendingObjectIds(records: FeatureRecord[]): records is IdentifiedRecord[] {
  return records.every(
    ({ objectId }, index) =>
      objectId !== null && objectId > (records[index - 1]?.objectId ?? -Infinity),
  );
}

/** `seenRecords` prove that the bbox is not empty, whatever the service's id list says. */
async function restartByObjectIds(
  query: LayerQuery,
  seenRecords: FeatureRecord[],
): Promise<RecordPage> {
  const page = await fetchPageByObjectIds(query, null, true);
  if (page.records.length === 0 && seenRecords.length > 0) {
    throw new HttpError('upstreamFailed', 'The service truncated its reply and lists no objectIds');
  }
  return page;
}

/**
 * Fetches the first page, or the one at `position`.
 *
 * Each page is requested from the last record of the previous one. Finding that record again proves
 * that nothing lies between the two pages. Without that proof (the service ignores the offset or
 * the order, returns an empty page, or a record was deleted meanwhile), paging goes on by object id.
 */
export async function fetchPageByOffset(
  query: LayerQuery,
  position: OffsetPosition | undefined,
): Promise<RecordPage> {
  const { definition, objectIdField } = query.layer;
  const { offset = 0, lastObjectId = null } = position ?? {};
  const pageSize = Math.min(definition.maxRecordCount ?? DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);
  const pagingParameters = buildPagingParameters(query, offset, pageSize);
  // Servers that state no limit also truncate without setting `exceededTransferLimit`.
  const canTruncateSilently = pagingParameters === null && definition.maxRecordCount === undefined;
  if (canTruncateSilently && objectIdField !== null) {
    return fetchPageByObjectIds(query, lastObjectId, true);
  }

  const { records, exceededTransferLimit } = await fetchFeatureSet(query, {
    ...query.filter,
    ...pagingParameters,
  });
  const hasMore = exceededTransferLimit ?? records.length >= pageSize;
  if (position === undefined && !hasMore) {
    return { records: assignUniqueIds(records), nextPosition: null };
  }
  if (pagingParameters === null || !hasAscendingObjectIds(records)) {
    return restartByObjectIds(query, records);
  }

  const overlapCount = records.findIndex(({ objectId }) => objectId === lastObjectId) + 1;
  const newRecords = records.slice(overlapCount);
  const isContiguous = position === undefined || overlapCount > 0;
  const isStalled = hasMore && (newRecords.length === 0 || records.length === 1);
  if (isStalled && position === undefined) return restartByObjectIds(query, records);
  if (!isContiguous || isStalled) return fetchPageByObjectIds(query, lastObjectId, true);

  const lastIndex = records.length - 1;
  return {
    records: newRecords,
    nextPosition: hasMore
      ? { mode: 'offset', offset: offset + lastIndex, lastObjectId: records[lastIndex].objectId }
      : null,
  };
}
