import { listPaths, type Extent, type Geometry } from '@/contract/geometry';

import { MAX_PAGE_SIZE } from '../../limits';
import type { ResolvedLayer } from '../layers/resolveLayer';
import type { RecordPage } from './cursor';
import { parseFeatureSet } from './featureSet';
import { assignUniqueIds, type IdentifiedRecord } from './uniqueIds';

/** Compares envelopes, so a main that crosses `bbox` without a vertex in it is included. */
function intersectsEnvelope(geometry: Geometry, bbox: Extent): boolean {
  const positions = listPaths(geometry).flat();
  return (
    positions.some(([lon]) => lon >= bbox.xmin) &&
    positions.some(([lon]) => lon <= bbox.xmax) &&
    positions.some(([, lat]) => lat >= bbox.ymin) &&
    positions.some(([, lat]) => lat <= bbox.ymax)
  );
}

/** A record without usable geometry could be anywhere, so it belongs to every bbox. */
export function selectInlineRecords(
  layer: ResolvedLayer,
  featureSet: unknown,
  bbox: Extent,
): IdentifiedRecord[] {
  const records = assignUniqueIds(parseFeatureSet(featureSet, layer).records);
  return records.filter(({ geometry }) => geometry === null || intersectsEnvelope(geometry, bbox));
}

export function sliceInlinePage(records: IdentifiedRecord[], offset = 0): RecordPage {
  const endOffset = offset + MAX_PAGE_SIZE;
  return {
    records: records.slice(offset, endOffset),
    nextPosition: endOffset < records.length ? { mode: 'inline', offset: endOffset } : null,
  };
}
