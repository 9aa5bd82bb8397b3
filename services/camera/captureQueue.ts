import createLimiter from 'p-limit';

export interface CaptureQueue {
  markReady(): void;
  /** Runs `capture` once the camera is ready and idle. Rejects if it does not become ready. */
  runCapture<Result>(capture: () => Promise<Result>): Promise<Result>;
}

const READY_TIMEOUT_MS = 3000;

/**
 * A capture before the camera runs raises a native exception on iOS and never settles on Android.
 * iOS also rejects one that overlaps another, such as the photo that measures the focal length.
 */
export function createCaptureQueue(): CaptureQueue {
  const enqueue = createLimiter(1);
  let markReady = (): void => undefined;
  const readiness = new Promise<void>((resolve) => (markReady = resolve));

  function waitUntilReady(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`The camera was not ready within ${READY_TIMEOUT_MS} ms`)),
        READY_TIMEOUT_MS,
      );
      void readiness.then(resolve).then(() => clearTimeout(timer));
    });
  }

  return { markReady, runCapture: (capture) => enqueue(() => waitUntilReady().then(capture)) };
}
