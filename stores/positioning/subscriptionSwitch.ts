import type { Unsubscribe } from '@/services/subscription';

/** Returns a function that keeps one subscription open exactly while it was last given true. */
export function createSubscriptionSwitch(subscribe: () => Unsubscribe): (isOn: boolean) => void {
  let unsubscribe: Unsubscribe | undefined;
  let isSubscribed = false;
  return (isOn) => {
    if (isOn === isSubscribed) return;
    isSubscribed = isOn;
    if (isOn) unsubscribe = subscribe();
    else unsubscribe?.();
  };
}
