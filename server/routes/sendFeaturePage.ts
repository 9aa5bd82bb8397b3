import { setImmediate } from 'node:timers/promises';

import type { Response } from 'express';

import type { FeaturePage } from '@/contract/features';

const BATCH_SIZE = 250;

/**
 * Sends the same JSON as `response.json(page)`. A large page is written in batches, so that zlib's
 * thread compresses one batch while the next is serialised, and other requests run in between.
 */
export async function sendFeaturePage(response: Response, page: FeaturePage): Promise<void> {
  const { features, ...summary } = page;
  if (features.length <= BATCH_SIZE) {
    response.json(page);
    return;
  }

  response.type('json');
  for (let start = 0; start < features.length; start += BATCH_SIZE) {
    const elements = JSON.stringify(features.slice(start, start + BATCH_SIZE)).slice(1, -1);
    response.write(start === 0 ? `{"features":[${elements}` : `,${elements}`);
    await setImmediate();
  }
  response.end(`],${JSON.stringify(summary).slice(1)}`);
}
