import { HttpError } from '../../httpError';

/** Leaves time to send the map before the whole request times out. */
const REPLY_MARGIN_MS = 1000;

/**
 * Decides when a map stops waiting for its remaining layers: `layerTimeoutMs` after the latest
 * layer arrived, or just before the request's own deadline. A server that is slow for all of its
 * layers, as after a cold start, therefore gets all the time that there is.
 */
export interface LayerDeadline {
  /** Settles as `operation` does, or rejects with `upstreamTimeout` at the deadline. */
  waitFor<T>(operation: Promise<T>): Promise<T>;
  recordArrival(): void;
  cancel(): void;
}

export function startLayerDeadline(
  layerTimeoutMs: number,
  requestDeadlineMs: number,
): LayerDeadline {
  const rejectors: ((error: HttpError) => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPassed = false;

  function rejectOperations(): void {
    hasPassed = true;
    const error = new HttpError('upstreamTimeout', "The layer's service did not answer in time");
    rejectors.splice(0).forEach((reject) => reject(error));
  }

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    const remainingMs = requestDeadlineMs - REPLY_MARGIN_MS - Date.now();
    timer = setTimeout(rejectOperations, Math.max(0, Math.min(timeoutMs, remainingMs)));
  }

  restartTimer(Infinity);
  return {
    waitFor: (operation) =>
      new Promise((resolve, reject) => {
        rejectors.push(reject);
        operation.then(resolve, reject);
        if (hasPassed) rejectOperations();
      }),
    recordArrival: () => restartTimer(layerTimeoutMs),
    cancel: () => clearTimeout(timer),
  };
}
