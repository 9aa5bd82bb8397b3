import { registerCleanup } from '@/test/support/cleanup';

type Subscribe = (...args: unknown[]) => () => void;

/** The subscriptions made through `trackSubscribe` that have not ended. */
export const activeSubscriptions = new Set<object>();

export function trackSubscribe(subscribe: Subscribe): Subscribe {
  return (...args) => {
    const subscription = { unsubscribe: subscribe(...args) };
    activeSubscriptions.add(subscription);
    return () => {
      activeSubscriptions.delete(subscription);
      subscription.unsubscribe();
    };
  };
}

/** Returns the timeouts and intervals that are pending, until the end of the current test. */
export function trackTimers(): Set<unknown> {
  const { setTimeout, setInterval, clearTimeout, clearInterval } = globalThis;
  const pendingTimers = new Set<unknown>();

  function addTimer<Timer>(timer: Timer): Timer {
    pendingTimers.add(timer);
    return timer;
  }

  function clearTimer(timer: NodeJS.Timeout): void {
    pendingTimers.delete(timer);
    clearTimeout(timer);
  }

  // Not `jest.spyOn`, which the testing library would take for fake timers.
  Object.assign(globalThis, {
    setTimeout(callback: (...args: unknown[]) => void, delayMs: number, ...args: unknown[]) {
      const timer = setTimeout(() => {
        pendingTimers.delete(timer);
        callback(...args);
      }, delayMs);
      return addTimer(timer);
    },
    setInterval: (...args: Parameters<typeof setInterval>) => addTimer(setInterval(...args)),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  });
  registerCleanup(() =>
    Object.assign(globalThis, { setTimeout, setInterval, clearTimeout, clearInterval }),
  );
  return pendingTimers;
}
