import { HttpError } from './httpError';

/** Settles as `operation` does, or rejects with `upstreamTimeout` after `timeoutMs`. */
export function rejectAfterTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new HttpError('upstreamTimeout', `ArcGIS did not answer within ${timeoutMs} ms`));
    }, timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
