import { PORTAL_URL_HEADER } from '@/contract/auth';

import type { EnterprisePortal, ServerConfig } from './config';
import { HttpError } from './httpError';
import { isWithinPath, parseHttpUrl } from './urls';

export const ARCGIS_ONLINE_URL = 'https://www.arcgis.com';
const ONLINE_ORGANIZATION_HOST = /^[a-z0-9-]+\.maps\.arcgis\.com$/;
const ONLINE_GENERAL_HOST = /^((www|maps)\.)?arcgis\.com$/;

export interface Portal {
  kind: 'online' | 'enterprise';
  /** The canonical URL, without a trailing slash. */
  url: string;
  restUrl: string;
  clientId: string;
}

function createPortal(kind: Portal['kind'], url: string, clientId: string): Portal {
  return { kind, url, restUrl: `${url}/sharing/rest`, clientId };
}

function findEnterprisePortal(portals: EnterprisePortal[], url: URL): Portal | null {
  const portalsOnOrigin = portals
    .filter((portal) => new URL(portal.url).origin === url.origin)
    .sort((left, right) => right.url.length - left.url.length);
  const isHostSufficient = url.pathname === '/' && portalsOnOrigin.length === 1;
  const match = portalsOnOrigin.find(
    (portal) => isHostSufficient || isWithinPath(url.pathname, new URL(portal.url).pathname),
  );
  return match ? createPortal('enterprise', match.url, match.clientId) : null;
}

function findOnlinePortal(clientId: string | null, url: URL): Portal | null {
  if (clientId === null || url.protocol !== 'https:') return null;
  if (ONLINE_ORGANIZATION_HOST.test(url.host)) return createPortal('online', url.origin, clientId);
  if (ONLINE_GENERAL_HOST.test(url.host))
    return createPortal('online', ARCGIS_ONLINE_URL, clientId);
  return null;
}

function findPortal(config: ServerConfig, urlText: string): Portal | null {
  const url = parseHttpUrl(urlText);
  if (url === null) return null;
  return (
    findEnterprisePortal(config.enterprisePortals, url) ??
    findOnlinePortal(config.onlineClientId, url)
  );
}

function getDefaultPortalUrl(config: ServerConfig): string {
  return config.onlineClientId === null ? config.enterprisePortals[0].url : ARCGIS_ONLINE_URL;
}

/** Finds the configured portal for an organisation URL as a user typed or pasted it. */
export function resolvePortal(config: ServerConfig, typedUrl = ''): Portal {
  const urlText = typedUrl.replace(/\s|%20/g, '') || getDefaultPortalUrl(config);
  const hasScheme = /^[a-z]+:\//i.test(urlText);
  const portal = hasScheme
    ? findPortal(config, urlText)
    : (findPortal(config, `https://${urlText}`) ?? findPortal(config, `http://${urlText}`));
  if (portal !== null) return portal;

  if (/^http:/i.test(urlText)) {
    throw new HttpError('insecurePortal', `${PORTAL_URL_HEADER} must use https`);
  }
  throw new HttpError(
    'unknownPortal',
    `${PORTAL_URL_HEADER} is not a portal that this backend is configured for`,
  );
}
