import type { Clock } from '@/services/clock/clock';

export interface FakeClock extends Clock {
  /** Moves both clocks forward, as elapsed time does. Timers do not fire early. */
  advanceTime(durationMs: number): void;
  /** Moves only the wall clock, as a change of the date setting does. */
  shiftWallClock(offsetMs: number): void;
}

/** Runs in real time, plus the offsets that a test adds. */
export function createFakeClock(): FakeClock {
  let elapsedOffsetMs = 0;
  let wallClockOffsetMs = 0;
  return {
    getTimeMs: () => Date.now() + elapsedOffsetMs + wallClockOffsetMs,
    getMonotonicMs: () => performance.now() + elapsedOffsetMs,
    advanceTime: (durationMs) => void (elapsedOffsetMs += durationMs),
    shiftWallClock: (offsetMs) => void (wallClockOffsetMs += offsetMs),
  };
}
