import type { Unsubscribe } from '@/services/subscription';

export interface PeriodicSource<Value> {
  /** Calls `listener` at once and then at every interval. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emitValue(value: Value): void;
  getSubscriberCount(): number;
}

/** Simulates a sensor. Its timers run only while it has subscribers. */
export function createPeriodicSource<Value>(
  readValue: () => Value,
  intervalMs: number,
): PeriodicSource<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      const timer = setInterval(() => listener(readValue()), intervalMs);
      listeners.add(listener);
      listener(readValue());
      return () => {
        clearInterval(timer);
        listeners.delete(listener);
      };
    },
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
    getSubscriberCount: () => listeners.size,
  };
}
