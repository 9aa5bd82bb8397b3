import { MS_PER_HOUR } from '@/domain/units/timeUnits';

import type { Consistency } from './consistency';
import type { Coverage } from './coverage';
import type { LayerState } from './layerData';
import type { MapLayer } from './mapLayer';

/** A screen that stays open overnight must not present yesterday's result as current. */
const MAX_COMPLETE_AGE_MS = MS_PER_HOUR;

/** What is known about the features of one layer in the area being viewed. */
export interface LayerProgress {
  request: 'pending' | 'succeeded' | 'failed' | 'offline';
  coverage: Coverage;
  /** Whether the portal delivered every tile during this visit. */
  isConfirmed: boolean;
  isDenied: boolean;
  exceedsLimit: boolean;
  hasConflict: boolean;
  consistency: Consistency;
}

/** Returns the state of a layer whose features are not loaded, and null for any other layer. */
export function deriveInactiveState({ status, visible }: MapLayer): LayerState | null {
  if (status === 'noAccess' || status === 'unsupported') return { status };
  if (status === 'failed') return { status, fetchedAt: null };
  return visible ? null : { status: 'hidden' };
}

function mayLackMovedAsset({ hasConflict, consistency: { status } }: LayerProgress): boolean {
  return hasConflict || status === 'contradicted' || status === 'unverified';
}

export function deriveLayerState(progress: LayerProgress): LayerState {
  const { request, coverage, consistency } = progress;
  const { fetchedAt } = coverage;
  if (progress.isDenied) return { status: 'noAccess' };
  if (request === 'pending') return { status: 'loading', fetchedAt };
  if (progress.exceedsLimit) return { status: 'partial', fetchedAt, cause: 'tooManyFeatures' };
  if (fetchedAt === null) {
    return request === 'offline' ? { status: 'notDownloaded' } : { status: 'failed', fetchedAt };
  }
  if (coverage.uncoveredRanges.length > 0) {
    return { status: 'partial', fetchedAt, cause: 'incompleteCoverage' };
  }
  if (mayLackMovedAsset(progress)) return { status: 'partial', fetchedAt, cause: 'mixedAges' };
  if (coverage.hasOmittedFeatures)
    return { status: 'partial', fetchedAt, cause: 'missingGeometry' };
  const hasRefreshFailed = request === 'failed';
  if (consistency.status === 'verifiedByOlderData') {
    return { status: 'cached', fetchedAt: consistency.fetchedAt, hasRefreshFailed };
  }
  if (progress.isConfirmed) return { status: 'complete', fetchedAt };
  return { status: 'cached', fetchedAt, hasRefreshFailed };
}

/** Uses the wall clock, because the monotonic one can stop while the device sleeps. */
export function hasExpired(state: LayerState, currentTime: string): boolean {
  if (state.status !== 'complete') return false;
  return Math.abs(Date.parse(currentTime) - Date.parse(state.fetchedAt)) > MAX_COMPLETE_AGE_MS;
}
