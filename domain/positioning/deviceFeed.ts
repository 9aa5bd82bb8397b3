import type { PositionFix, TimedFix } from './positionFix';

/** The fixes of one subscription to the device location. `nowMs` is on the monotonic clock. */
export interface DeviceFeed {
  /** Null means that location has become unavailable. */
  addFix(fix: PositionFix | null, nowMs: number, wallClockMs: number): void;
  /** `restingSinceMs` is when the user last came to rest, or Infinity while they move. */
  getCurrentFix(nowMs: number, restingSinceMs: number): TimedFix | null;
}

/** Phones report once a second while they move. A walker covers 7 m in this time. */
const DEVICE_FIX_TIMEOUT_MS = 5000;
/** A phone at rest may stop reporting. Its last fix stays true for as long as it does not move. */
const RESTING_FIX_TIMEOUT_MS = 300_000;

export function createDeviceFeed(): DeviceFeed {
  let latestFix: TimedFix | null = null;
  let previousReport: { fixTimeMs: number; receivedAtMs: number } | null = null;
  /** How far the phone's clock is ahead of the fixes' clock, which can be satellite time. */
  let clockOffsetMs = 0;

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
      if (ageMs < DEVICE_FIX_TIMEOUT_MS) latestFix = { fix, receivedAtMs: nowMs - ageMs };
    },
    getCurrentFix(nowMs, restingSinceMs) {
      if (!latestFix) return null;
      const hasRestedSinceFix = restingSinceMs - latestFix.receivedAtMs < DEVICE_FIX_TIMEOUT_MS / 2;
      const timeoutMs = hasRestedSinceFix ? RESTING_FIX_TIMEOUT_MS : DEVICE_FIX_TIMEOUT_MS;
      return nowMs - latestFix.receivedAtMs < timeoutMs ? latestFix : null;
    },
  };
}
