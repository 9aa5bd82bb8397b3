import type { Clock } from './clock';

export function createSystemClock(): Clock {
  return { getTimeMs: () => Date.now(), getMonotonicMs: () => performance.now() };
}
