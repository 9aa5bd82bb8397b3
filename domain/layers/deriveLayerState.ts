import { MS_PER_HOUR } from '@/domain/units/timeUnits';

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
}

/** Returns the state of a layer whose features are not loaded, and null for any other layer. */
export function deriveInactiveState({ status, visible }: MapLayer): LayerState | null {
  if (status === 'noAccess' || status === 'unsupported') return { status };
  if (status === 'failed') return { status, fetchedAt: null };
  return visible ? null : { status: 'hidden' };
}

export function deriveLayerState(progress: LayerProgress): LayerState {
  const { request, coverage } = progress;
  const { fetchedAt } = coverage;
  if (progress.isDenied) return { status: 'noAccess' };
  if (request === 'pending') return { status: 'loading', fetchedAt };
  if (progress.exceedsLimit) return { status: 'partial', fetchedAt, cause: 'tooManyFeatures' };
  if (fetchedAt === null) {
    return request === 'offline' ? { status: 'notDownloaded' } : { status: 'failed', fetchedAt };
  }
  if (coverage.uncoveredRanges.length > 0 || progress.hasConflict) {
    return { status: 'partial', fetchedAt, cause: 'incompleteCoverage' };
  }
  if (coverage.hasOmittedFeatures)
    return { status: 'partial', fetchedAt, cause: 'missingGeometry' };
  if (progress.isConfirmed) return { status: 'complete', fetchedAt };
  return { status: 'cached', fetchedAt, hasRefreshFailed: request === 'failed' };
}

/** Uses the wall clock, because the monotonic one can stop while the device sleeps. */
export function hasExpired(state: LayerState, currentTime: string): boolean {
  if (state.status !== 'complete') return false;
  return Math.abs(Date.parse(currentTime) - Date.parse(state.fetchedAt)) > MAX_COMPLETE_AGE_MS;
}
