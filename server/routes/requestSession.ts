import type { Request, Response } from 'express';

import { PORTAL_URL_HEADER } from '@/contract/auth';

import {
  createSession,
  type ServerContext,
  type Session,
  type SessionOptions,
} from '../arcgis/session';
import { HttpError } from '../httpError';
import { logFailure } from '../logging';
import { resolvePortal, type Portal } from '../portals';

export function readPortal({ config }: ServerContext, request: Request): Portal {
  return resolvePortal(config, request.get(PORTAL_URL_HEADER));
}

function readBearerToken(request: Request): string {
  const token = /^Bearer +([\x21-\x7e]+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (token === undefined)
    throw new HttpError('tokenInvalid', 'Authorization: expected a Bearer token');
  return token;
}

export function openSession(
  context: ServerContext,
  response: Response,
  cacheMode: SessionOptions['cacheMode'] = 'reuse',
): Session {
  const request = response.req;
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return createSession(context, {
    portal: readPortal(context, request),
    token: readBearerToken(request),
    cacheMode,
    signal: controller.signal,
    logFailure: (error) => logFailure(request.log, error),
  });
}
