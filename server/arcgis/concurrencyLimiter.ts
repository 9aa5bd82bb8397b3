import createLimiter, { type Limit } from 'p-limit';

import { HttpError } from '../httpError';
import { MAX_CONCURRENT_REQUESTS_PER_HOST, MAX_CONCURRENT_REQUESTS_PER_SERVICE } from '../limits';

export type ConcurrencyLimiter = <T>(url: URL, sendRequest: () => Promise<T>) => Promise<T>;

/**
 * Bounds the upstream requests of one client request. Those still queued at `deadlineMs` are
 * dropped: otherwise a stalled service would keep receiving them long after the reply.
 */
export function createConcurrencyLimiter(deadlineMs: number): ConcurrencyLimiter {
  const limitsByKey = new Map<string, Limit>();

  function getLimit(key: string, maxCount: number): Limit {
    const limit = limitsByKey.get(key) ?? createLimiter(maxCount);
    limitsByKey.set(key, limit);
    return limit;
  }

  return (url, sendRequest) => {
    const [serviceUrl] = url.href.split(/\/(?:Feature|Map)Server/i);
    const limitService = getLimit(serviceUrl, MAX_CONCURRENT_REQUESTS_PER_SERVICE);
    const limitHost = getLimit(url.host, MAX_CONCURRENT_REQUESTS_PER_HOST);
    return limitService(() =>
      limitHost(() => {
        if (Date.now() <= deadlineMs) return sendRequest();
        throw new HttpError('upstreamTimeout', `${url.host} did not answer earlier requests`);
      }),
    );
  };
}
