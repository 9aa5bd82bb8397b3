import { computeDistanceM, computeOffset } from '@/domain/geodesy/groundOffsets';
import type { Enu, LatLon } from '@/domain/geodesy/localFrame';

import { startTrack, updateTrack, type Track } from './kalmanTrack';
import { getSourceKey, type PositionFix, type TimedFix } from './positionFix';
import { shiftPosition } from './shiftPosition';
import { computePositionUncertaintyM } from './uncertainty';

/** Everything that is needed to place the user between one fix and the next. */
export interface PositionEstimate extends TimedFix {
  track: Track;
  /** When `fix` was measured, on the monotonic clock. */
  measuredAtMs: number;
  /** The device fix that is shown in place of the track while the user stands still. */
  heldFix: PositionFix | null;
  /** From this estimate to what was on screen when it arrived. It decays to zero. */
  correction: { offset: Enu; startedAtMs: number; timeConstantMs: number } | null;
}

/** After a longer gap the previous velocity says nothing about where the user is. */
const MAX_FIX_INTERVAL_MS = 5000;
const MAX_PREDICTION_MS = 2000;
/** Lets the measurement times catch up when the receiver's clock or link is slightly slow. */
const CLOCK_RATE_TOLERANCE = 1.02;
const MAX_RESTING_SPEED_MPS = 0.5;
/** Blending a larger correction would draw the overlay at positions that no fix supports. */
const MAX_BLENDED_CORRECTION_M = 20;
const MAX_BLEND_TIME_CONSTANT_MS = 600;

export function isTrackAtRest({ eastMps, northMps }: Track): boolean {
  return Math.hypot(eastMps, northMps) < MAX_RESTING_SPEED_MPS;
}

/** Writes the position to show at `nowMs`, without allocating. */
export function writePosition(estimate: PositionEstimate, nowMs: number, target: LatLon): void {
  const { track, heldFix, correction } = estimate;
  const ageMs = nowMs - estimate.measuredAtMs;
  // When fixes stop, the prediction returns to the last one: the user has probably stopped too.
  const predictionS = heldFix
    ? 0
    : Math.max(0, Math.min(ageMs, 2 * MAX_PREDICTION_MS - ageMs)) / 1000;
  let eastM = track.eastMps * predictionS;
  let northM = track.northMps * predictionS;
  if (correction) {
    const weight = Math.exp((correction.startedAtMs - nowMs) / correction.timeConstantMs);
    eastM += correction.offset.eastM * weight;
    northM += correction.offset.northM * weight;
  }
  target.lat = (heldFix ?? track).lat;
  target.lon = (heldFix ?? track).lon;
  shiftPosition(target, eastM, northM);
}

/** A fix releases the hold when it is much more accurate, or further away than its own error. */
function isHoldValid(heldFix: PositionFix, fix: PositionFix): boolean {
  const isMuchMoreAccurate = fix.hAccM < heldFix.hAccM / 1.5;
  const isWithinError = computeDistanceM(heldFix, fix) <= computePositionUncertaintyM(fix.hAccM);
  return isWithinError && !isMuchMoreAccurate;
}

function selectHeldFix(
  heldFix: PositionFix | null,
  fix: PositionFix,
  track: Track,
): PositionFix | null {
  if (fix.source !== 'device') return null;
  if (heldFix && isHoldValid(heldFix, fix)) return heldFix;
  // The speed tells a smooth ride, which the motion sensors take for standing still.
  return isTrackAtRest(track) ? fix : null;
}

function computeCorrection(
  previous: PositionEstimate,
  next: PositionEstimate,
  intervalMs: number,
  nowMs: number,
): PositionEstimate['correction'] {
  // Fixes that arrive in a burst have almost no time between them, and so are not blended.
  const gapMs = Math.min(intervalMs, next.receivedAtMs - previous.receivedAtMs);
  if (gapMs <= 0) return null;

  const shownPosition = { lat: 0, lon: 0 };
  const nextPosition = { lat: 0, lon: 0 };
  writePosition(previous, nowMs, shownPosition);
  writePosition(next, nowMs, nextPosition);
  if (computeDistanceM(nextPosition, shownPosition) > MAX_BLENDED_CORRECTION_M) return null;
  return {
    offset: computeOffset(nextPosition, shownPosition),
    startedAtMs: nowMs,
    timeConstantMs: Math.min(gapMs / 2, MAX_BLEND_TIME_CONSTANT_MS),
  };
}

/** Returns the estimate after one more fix. Another source or datum starts again without blending. */
export function updateEstimate(
  previous: PositionEstimate | null,
  { fix, receivedAtMs }: TimedFix,
  isStill: boolean,
  nowMs: number,
): PositionEstimate {
  const intervalMs = previous ? Date.parse(fix.time) - Date.parse(previous.fix.time) : 0;
  if (!previous || intervalMs <= 0 || getSourceKey(fix) !== getSourceKey(previous.fix)) {
    return {
      fix,
      receivedAtMs,
      track: startTrack(fix),
      measuredAtMs: receivedAtMs,
      heldFix: null,
      correction: null,
    };
  }

  const track =
    intervalMs > MAX_FIX_INTERVAL_MS
      ? startTrack(fix)
      : updateTrack(previous.track, fix, intervalMs / 1000);
  // Buffered fixes arrive together, but were measured at the intervals that their times state.
  const expectedAtMs = previous.measuredAtMs + intervalMs * CLOCK_RATE_TOLERANCE;
  const next: PositionEstimate = {
    fix,
    receivedAtMs,
    track,
    measuredAtMs: Math.max(Math.min(receivedAtMs, expectedAtMs), receivedAtMs - MAX_PREDICTION_MS),
    heldFix: isStill ? selectHeldFix(previous.heldFix, fix, track) : null,
    correction: null,
  };
  return { ...next, correction: computeCorrection(previous, next, intervalMs, nowMs) };
}
