import type { PositionFix, TimedFix } from './positionFix';

/** The fixes of one subscription to the device location. `nowMs` is on the monotonic clock. */
export interface DeviceFeed {
  /** Null means that location has become unavailable. */
  addFix(fix: PositionFix | null, nowMs: number, wallClockMs: number): void;
  /** Counts the time since the previous call as rest or movement, and returns the fix if current. */
  pollFix(nowMs: number, isResting: boolean): TimedFix | null;
}

/** Phones report once a second while they move. A walker covers 7 m in this time. */
const MOVING_FIX_TIMEOUT_MS = 5000;
/** A phone at rest may stop reporting. Its last fix stays true for as long as it does not move. */
const RESTING_FIX_TIMEOUT_MS = 300_000;

export function createDeviceFeed(): DeviceFeed {
  let latestFix: TimedFix | null = null;
  let previousReport: { fixTimeMs: number; receivedAtMs: number } | null = null;
  /** How far the phone's clock is ahead of the fixes' clock, which can be satellite time. */
  let clockOffsetMs = 0;
  /** How long the user has been moving since the latest fix. */
  let movingMs = 0;
  let polledAtMs = 0;

  /** Tells a cached fix, which is old, from a live one on a phone whose clock is wrong. */
  function measureAgeMs(fixTimeMs: number, nowMs: number, wallClockMs: number): number {
    if (previousReport) {
      const fixIntervalMs = fixTimeMs - previousReport.fixTimeMs;
      const arrivalIntervalMs = nowMs - previousReport.receivedAtMs;
      const isLiveStream = Math.abs(arrivalIntervalMs - fixIntervalMs) < fixIntervalMs / 2;
      if (isLiveStream) clockOffsetMs = wallClockMs - fixTimeMs;
    }
    previousReport = { fixTimeMs, receivedAtMs: nowMs };
    return Math.abs(wallClockMs - fixTimeMs - clockOffsetMs);
  }

  return {
    addFix(fix, nowMs, wallClockMs) {
      if (!fix) {
        latestFix = null;
        return;
      }
      const ageMs = measureAgeMs(Date.parse(fix.time), nowMs, wallClockMs);
      if (ageMs >= MOVING_FIX_TIMEOUT_MS) return;
      latestFix = { fix, receivedAtMs: nowMs - ageMs };
      movingMs = ageMs;
      polledAtMs = nowMs;
    },
    pollFix(nowMs, isResting) {
      if (!isResting) movingMs += nowMs - polledAtMs;
      polledAtMs = nowMs;
      if (!latestFix || movingMs >= MOVING_FIX_TIMEOUT_MS) return null;
      return nowMs - latestFix.receivedAtMs < RESTING_FIX_TIMEOUT_MS ? latestFix : null;
    },
  };
}
