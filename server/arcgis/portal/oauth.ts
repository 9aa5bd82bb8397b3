import { z } from 'zod';

import type { AuthConfig, CodeExchange, SignInReply, TokenSet } from '@/contract/auth';

import { HttpError } from '../../httpError';
import { ARCGIS_ONLINE_URL, type Portal } from '../../portals';
import type { UpstreamClient } from '../../upstream/upstreamClient';
import { ArcgisError } from '../arcgisError';
import { requestJson } from '../arcgisRequest';
import { optionalText, parseReply } from '../replySchemas';
import { fetchUser } from './user';

const refreshReplySchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.int32(),
  refresh_token: optionalText,
});
const exchangeReplySchema = refreshReplySchema.extend({ refresh_token: z.string().min(1) });

function createTokenSet(reply: z.infer<typeof refreshReplySchema>, refreshToken: string): TokenSet {
  const expiresAt = new Date(Date.now() + reply.expires_in * 1000).toISOString();
  return { accessToken: reply.access_token, refreshToken, expiresAt };
}

function throwExchangeError(error: unknown): never {
  if (!(error instanceof ArcgisError) || error.code === 'rateLimited') throw error;
  const isRejected = error.report.arcgisCode < 500 && error.code !== 'notFound';
  throw new HttpError(isRejected ? 'signInRejected' : 'upstreamFailed', error.message);
}

/** `refreshRejected` signs the user out, so an outage or a wrong client id must not produce it. */
function throwRefreshError(error: unknown): never {
  if (!(error instanceof ArcgisError) || error.code === 'rateLimited') throw error;
  const { arcgisCode, description } = error.report;
  const concernsRefreshToken = /refresh.?token|invalid_grant/i.test(description);
  const isRejected = arcgisCode === 498 || (arcgisCode < 500 && concernsRefreshToken);
  throw new HttpError(isRejected ? 'refreshRejected' : 'upstreamFailed', error.message);
}

export function getAuthConfig(portal: Portal): AuthConfig {
  return {
    portalUrl: portal.url,
    clientId: portal.clientId,
    authorizationEndpoint: `${portal.restUrl}/oauth2/authorize`,
  };
}

export async function exchangeCode(
  upstream: UpstreamClient,
  portal: Portal,
  { code, codeVerifier, redirectUri }: CodeExchange,
): Promise<SignInReply> {
  const { json } = await requestJson(upstream, {
    url: `${portal.restUrl}/oauth2/token`,
    parameters: {
      grant_type: 'authorization_code',
      client_id: portal.clientId,
      redirect_uri: redirectUri,
    },
    credentials: { code, code_verifier: codeVerifier },
  }).catch(throwExchangeError);
  const reply = parseReply(exchangeReplySchema, json, 'token reply');
  const tokenSet = createTokenSet(reply, reply.refresh_token);
  const user = await fetchUser({ upstream, portal, token: tokenSet.accessToken });
  return {
    ...tokenSet,
    userId: user.id ?? user.username,
    username: user.username,
    portalUrl: portal.kind === 'online' ? ARCGIS_ONLINE_URL : portal.url,
  };
}

export async function refreshAccessToken(
  upstream: UpstreamClient,
  portal: Portal,
  refreshToken: string,
): Promise<TokenSet> {
  const { json } = await requestJson(upstream, {
    url: `${portal.restUrl}/oauth2/token`,
    parameters: { grant_type: 'refresh_token', client_id: portal.clientId },
    credentials: { refresh_token: refreshToken },
  }).catch(throwRefreshError);
  const reply = parseReply(refreshReplySchema, json, 'token reply');
  return createTokenSet(reply, reply.refresh_token ?? refreshToken);
}

export async function revokeRefreshToken(
  upstream: UpstreamClient,
  portal: Portal,
  refreshToken: string,
): Promise<void> {
  try {
    await requestJson(upstream, {
      url: `${portal.restUrl}/oauth2/revokeToken`,
      parameters: { client_id: portal.clientId },
      credentials: { auth_token: refreshToken },
    });
  } catch (error) {
    const isAlreadyInvalid = error instanceof ArcgisError && error.report.arcgisCode === 498;
    if (!isAlreadyInvalid) throw error;
  }
}
