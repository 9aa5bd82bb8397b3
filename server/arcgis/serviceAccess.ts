import { z } from 'zod';

import { hasErrorCode } from '../httpError';
import type { Portal } from '../portals';
import { isWithinPath, parseHttpUrl, removeTrailingSlashes } from '../urls';
import { isRefusal } from './arcgisError';
import { requestJson, type JsonDocument } from './arcgisRequest';
import { fetchUser } from './portal/user';
import { parseReply } from './replySchemas';
import type { Session } from './session';

const SERVER_TOKEN_LIFETIME_MINUTES = 30;

const serverInfoSchema = z.object({ owningSystemUrl: z.string() });
const serverTokenSchema = z.object({ token: z.string().regex(/^[\x21-\x7e]+$/) });

export type ServiceAccess =
  | { kind: 'userToken' | 'serverToken'; token: string }
  | { kind: 'anonymous'; token?: undefined }
  /** Whether the server is federated could not be determined. */
  | { kind: 'undetermined'; token?: undefined; cause: unknown };

/** Only the portal's own API, and ArcGIS Online's hosts for its users, receive the user's token. */
export function isEntitledToUserToken(portal: Portal, url: URL): boolean {
  if (portal.kind === 'online')
    return url.protocol === 'https:' && url.host.endsWith('.arcgis.com');
  const restUrl = new URL(portal.restUrl);
  // A server may decode these into a `..` segment that leaves the API.
  const hasEncodedSeparator = /%2f|%5c|;/i.test(url.pathname);
  return (
    url.origin === restUrl.origin &&
    isWithinPath(url.pathname, restUrl.pathname) &&
    !hasEncodedSeparator
  );
}

/** The scheme is left out: a server behind a TLS proxy may report its owner with http. */
function getPortalIdentity(portalUrl: string): string | null {
  const url = parseHttpUrl(portalUrl);
  return url && url.host + removeTrailingSlashes(url.pathname).toLowerCase();
}

async function generateServerToken(
  { upstream, portal, token }: Session,
  serverUrl: string,
): Promise<string | null> {
  const info = await requestJson(upstream, { url: `${serverUrl}/rest/info` });
  const ownerUrl = serverInfoSchema.safeParse(info.json).data?.owningSystemUrl ?? '';
  if (getPortalIdentity(ownerUrl) !== getPortalIdentity(portal.url)) return null;

  // Any server can claim this owner. The signed-in portal decides whether the claim is true.
  const reply = await requestJson(upstream, {
    url: `${portal.restUrl}/generateToken`,
    parameters: { serverUrl, expiration: String(SERVER_TOKEN_LIFETIME_MINUTES) },
    credentials: { token },
  }).catch(async (error: unknown) => {
    // A refusal may not say that the user's token has expired. This request throws if it has.
    if (isRefusal(error)) await fetchUser({ upstream, portal, token });
    throw error;
  });
  const serverToken = parseReply(serverTokenSchema, reply.json, 'server token').token;
  return serverToken === token ? null : serverToken;
}

/** The document is the server token, or null for a server that is not federated. */
async function loadServerTokenDocument(session: Session, serverUrl: string): Promise<JsonDocument> {
  const serverToken = await generateServerToken(session, serverUrl).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
  return { json: serverToken, byteCount: serverToken?.length ?? 0 };
}

/** Decides which token, if any, may be sent to `url`, which a map's author chose. */
export async function resolveServiceAccess(
  session: Session,
  url: URL,
  forceRefresh = false,
): Promise<ServiceAccess> {
  if (isEntitledToUserToken(session.portal, url))
    return { kind: 'userToken', token: session.token };
  const servicesIndex = url.pathname.toLowerCase().indexOf('/rest/services/');
  if (session.portal.kind === 'online' || servicesIndex === -1) return { kind: 'anonymous' };

  const serverUrl = url.origin + url.pathname.slice(0, servicesIndex);
  try {
    const token = await session.loadCached(
      `serverToken ${serverUrl}`,
      () => loadServerTokenDocument(session, serverUrl),
      forceRefresh,
    );
    return typeof token === 'string' ? { kind: 'serverToken', token } : { kind: 'anonymous' };
  } catch (error) {
    if (hasErrorCode(error, 'upstreamFailed')) return { kind: 'undetermined', cause: error };
    throw error;
  }
}
