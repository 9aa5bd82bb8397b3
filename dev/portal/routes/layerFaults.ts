import type { Response } from 'express';
import { setTimeout as waitMs } from 'node:timers/promises';

export type LayerFailure = 'serviceError' | 'rateLimited' | 'html' | 'truncatedJson';

export type LayerFault =
  | { type: 'deny' }
  | { type: 'delay'; delayMs: number }
  | { type: 'hold'; released: Promise<void>; release(): void; skippedQueryCount: number }
  | { type: 'fail'; failure: LayerFailure; skippedQueryCount: number };

function sendFailure(failure: LayerFailure, response: Response): Response {
  switch (failure) {
    case 'serviceError':
      return response.json({ error: { code: 500, message: 'Error performing query operation' } });
    case 'rateLimited':
      return response.json({
        error: { code: 429, message: 'Too many requests.', details: ['Retry after 1 sec.'] },
      });
    case 'html':
      return response.status(502).type('html').send('<html><body>Bad Gateway</body></html>');
    case 'truncatedJson':
      return response.type('json').send('{"features":[{"attributes":{"OBJ');
  }
}

/** Applies `fault` to one query, and returns whether it has answered that query. */
export async function applyQueryFault(fault: LayerFault, response: Response): Promise<boolean> {
  if ('skippedQueryCount' in fault && fault.skippedQueryCount > 0) {
    fault.skippedQueryCount--;
    return false;
  }
  if (fault.type === 'delay') await waitMs(fault.delayMs, undefined, { ref: false });
  if (fault.type === 'hold') await fault.released;
  if (fault.type === 'fail') sendFailure(fault.failure, response);
  return fault.type === 'fail';
}
