import type { DeviceStore } from '../deviceStore';
import type { MapResources } from './mapResources';

/** The system reports no event when a weak signal or a captive portal starts to work. */
const RETRY_INTERVAL_MS = 30_000;

/** Emits `connectivityChanged` and `retryDue` until sign-out. */
export function startConnectivityMonitor(
  { emitEvent, signal }: MapResources,
  deviceStore: DeviceStore,
): void {
  function emitRetryDue(): void {
    const { isOnline, isForeground } = deviceStore.getState();
    if (isOnline && isForeground) emitEvent('retryDue');
  }

  const timer = setInterval(emitRetryDue, RETRY_INTERVAL_MS);
  const unsubscribe = deviceStore.subscribe((device, previousDevice) => {
    const hasConnectivityChanged = device.isOnline !== previousDevice.isOnline;
    if (hasConnectivityChanged) emitEvent('connectivityChanged');
    if (hasConnectivityChanged || device.isForeground !== previousDevice.isForeground) {
      emitRetryDue();
    }
  });
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    unsubscribe();
  });
}
