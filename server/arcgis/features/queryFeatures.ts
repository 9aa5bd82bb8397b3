import { z } from 'zod';

import type { Feature, FeaturePage } from '@/contract/features';
import type { Extent } from '@/contract/geometry';

import { HttpError } from '../../httpError';
import { MAX_PAGE_COUNT } from '../../limits';
import type { ResolvedLayer } from '../layers/resolveLayer';
import { queryService } from '../serviceRequest';
import type { Session } from '../session';
import { findLayer } from '../webMap/findLayer';
import { encodeCursor, type FeatureCursor, type PagePosition, type RecordPage } from './cursor';
import { selectInlineRecords, sliceInlinePage } from './inlineFeatures';
import { createLayerQuery } from './layerQuery';
import { fetchPageByObjectIds, loadObjectIds } from './objectIdPaging';
import { fetchPageByOffset } from './offsetPaging';

const countReplySchema = z.object({ count: z.int().min(0) });

async function fetchRecordPage(
  session: Session,
  layer: ResolvedLayer,
  bbox: Extent,
  position: PagePosition | undefined,
): Promise<RecordPage> {
  const { source } = layer;
  if (source.kind === 'inline' && (position === undefined || position.mode === 'inline')) {
    return sliceInlinePage(selectInlineRecords(layer, source.featureSet, bbox), position?.offset);
  }
  if (source.kind === 'inline' || position?.mode === 'inline') {
    throw new HttpError('invalidParameter', 'cursor: belongs to another layer');
  }
  const query = createLayerQuery(session, layer, source, bbox);
  return position?.mode === 'objectIds'
    ? fetchPageByObjectIds(query, position.lastObjectId, false)
    : fetchPageByOffset(query, position);
}

export async function fetchFeaturePage(
  session: Session,
  layerId: string,
  bbox: Extent,
  cursor?: FeatureCursor,
): Promise<FeaturePage> {
  const layer = await findLayer(session, layerId);
  const { records, nextPosition } = await fetchRecordPage(session, layer, bbox, cursor?.position);
  const nextPageIndex = (cursor?.pageIndex ?? 0) + 1;
  if (nextPosition !== null && nextPageIndex >= MAX_PAGE_COUNT) {
    throw new HttpError(
      'limitExceeded',
      `bbox holds more than ${MAX_PAGE_COUNT} pages of features`,
    );
  }
  const features = records.filter((record): record is Feature => record.geometry !== null);
  return {
    features,
    nextCursor: nextPosition && encodeCursor({ pageIndex: nextPageIndex, position: nextPosition }),
    omittedFeatureCount: records.length - features.length,
  };
}

export async function countFeatures(
  session: Session,
  layerId: string,
  bbox: Extent,
): Promise<number> {
  const layer = await findLayer(session, layerId);
  const { source } = layer;
  if (source.kind === 'inline') return selectInlineRecords(layer, source.featureSet, bbox).length;

  const query = createLayerQuery(session, layer, source, bbox);
  const json = await queryService(session, query.url, { ...query.filter, returnCountOnly: 'true' });
  // The oldest servers ignore `returnCountOnly`.
  return countReplySchema.safeParse(json).data?.count ?? (await loadObjectIds(query, true)).length;
}

/** Never answers from the cache, because the app uses the list to detect edits. */
export async function listObjectIds(
  session: Session,
  layerId: string,
  bbox: Extent,
): Promise<number[]> {
  const layer = await findLayer(session, layerId);
  const { source } = layer;
  if (source.kind !== 'inline') {
    return loadObjectIds(createLayerQuery(session, layer, source, bbox), true);
  }
  return selectInlineRecords(layer, source.featureSet, bbox)
    .filter(({ geometry }) => geometry !== null)
    .map(({ objectId }) => objectId);
}
