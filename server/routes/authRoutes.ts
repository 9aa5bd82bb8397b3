import express, { Router } from 'express';

import { codeExchangeSchema, refreshTokenBodySchema } from '@/contract/auth';

import {
  exchangeCode,
  getAuthConfig,
  refreshAccessToken,
  revokeRefreshToken,
} from '../arcgis/portal/oauth';
import type { ServerContext } from '../arcgis/session';
import { MAX_REQUEST_BODY_BYTES } from '../limits';
import { parseParameters } from './parameters';
import { readPortal } from './requestSession';

export function createAuthRoutes(context: ServerContext): Router {
  const router = Router();
  router.use(express.json({ limit: MAX_REQUEST_BODY_BYTES }));

  router.get('/config', (request, response) => {
    response.json(getAuthConfig(readPortal(context, request)));
  });

  router.post('/token', async (request, response) => {
    const codeExchange = parseParameters(codeExchangeSchema, request.body);
    response.json(await exchangeCode(context.upstream, readPortal(context, request), codeExchange));
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = parseParameters(refreshTokenBodySchema, request.body);
    const portal = readPortal(context, request);
    response.json(await refreshAccessToken(context.upstream, portal, refreshToken));
  });

  router.post('/revoke', async (request, response) => {
    const { refreshToken } = parseParameters(refreshTokenBodySchema, request.body);
    await revokeRefreshToken(context.upstream, readPortal(context, request), refreshToken);
    response.sendStatus(204);
  });

  return router;
}
