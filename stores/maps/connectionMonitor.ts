import { hasErrorCode } from '@/lib/api/apiError';

import type { DeviceStore } from '../deviceStore';
import type { MapResources } from './mapResources';

/** The system reports no event when a weak signal or a captive portal starts to work. */
const RETRY_INTERVAL_MS = 30_000;

/** Whether the request never received an answer from the backend. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout', 'invalidReply');
}

export function isTransientError(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'rateLimited', 'upstreamTimeout');
}

/** Emits `connectivityChanged` and `retryDue` until sign-out. */
export function startConnectionMonitor(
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
    if (hasConnectivityChanged || device.isForeground !== previousDevice.isForeground)
      emitRetryDue();
  });
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    unsubscribe();
  });
}
