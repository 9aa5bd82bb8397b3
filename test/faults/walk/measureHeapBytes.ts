import { getHeapCodeStatistics, getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import type { TestDevice } from '@/test/support/startTestDevice';

/** Returns the size of the reachable heap, without JIT-compiled code and the test's own logs. */
export function measureHeapBytes({ portal, proxy }: TestDevice): number {
  jest.clearAllMocks();
  proxy.requestUrls.length = 0;
  Object.assign(portal.requests, { length: 0 });
  setFlagsFromString('--expose-gc');
  runInNewContext('gc(); gc()');
  return getHeapStatistics().used_heap_size - getHeapCodeStatistics().code_and_metadata_size;
}
