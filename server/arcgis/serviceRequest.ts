import { hasErrorCode, HttpError } from '../httpError';
import { upgradeToHttps } from '../upstream/addressGuard';
import { parseHttpUrl, removeTrailingSlashes } from '../urls';
import { requestImage, requestJson, type ArcgisRequest } from './arcgisRequest';
import { resolveServiceAccess } from './serviceAccess';
import type { Session } from './session';

type RequestSender<T> = (target: Pick<ArcgisRequest, 'url' | 'token'>) => Promise<T>;

/** Validates a URL from a web map or portal, and removes its query, fragment and final slash. */
export function normalizeServiceUrl(urlText: string): string {
  const url = parseHttpUrl(urlText.replace(/^\/\//, 'https://'));
  if (url === null)
    throw new HttpError('upstreamFailed', 'The service url is not an http or https URL');
  return url.origin + removeTrailingSlashes(url.pathname);
}

/** Generating the token tests the user's own. A second refusal therefore concerns the server only. */
async function retryWithNewServerToken<T>(
  session: Session,
  url: URL,
  sendRequest: RequestSender<T>,
): Promise<T> {
  const { token } = await resolveServiceAccess(session, url, true);
  try {
    return await sendRequest({ url: url.href, token });
  } catch (error) {
    if (!hasErrorCode(error, 'tokenInvalid')) throw error;
    throw new HttpError('noAccess', `${url.host} refused the token that the portal issued for it`);
  }
}

async function sendWithAccess<T>(
  session: Session,
  url: URL,
  sendRequest: RequestSender<T>,
): Promise<T> {
  const access = await resolveServiceAccess(session, url);
  try {
    return await sendRequest({ url: url.href, token: access.token });
  } catch (error) {
    if (access.kind === 'serverToken' && hasErrorCode(error, 'tokenInvalid')) {
      return retryWithNewServerToken(session, url, sendRequest);
    }
    // `noAccess` hides the layer's stored features, so a failed token lookup must not cause it.
    throw access.kind === 'undetermined' && hasErrorCode(error, 'noAccess') ? access.cause : error;
  }
}

function sendToService<T>(
  session: Session,
  urlText: string,
  sendRequest: RequestSender<T>,
): Promise<T> {
  const url = upgradeToHttps(session.config, new URL(urlText));
  return session.limitConcurrency(url, () => sendWithAccess(session, url, sendRequest));
}

/** Sends a request whose reply is never cached, and cancels it when the client disconnects. */
export async function queryService(
  session: Session,
  url: string,
  parameters: Record<string, string>,
): Promise<unknown> {
  const { json } = await sendToService(session, url, (target) =>
    requestJson(session.upstream, { ...target, parameters, signal: session.signal }),
  );
  return json;
}

export function loadServiceDocument(
  session: Session,
  url: string,
  {
    parameters,
    forceRefresh,
  }: { parameters?: Record<string, string>; forceRefresh?: boolean } = {},
): Promise<unknown> {
  return session.loadCached(
    `service ${url}?${new URLSearchParams(parameters)}`,
    () =>
      sendToService(session, url, (target) =>
        requestJson(session.upstream, { ...target, parameters }),
      ),
    forceRefresh,
  );
}

export async function loadServiceImage(session: Session, url: string): Promise<Buffer> {
  const image = await sendToService(session, url, (target) =>
    requestImage(session.upstream, target),
  );
  return image.body;
}
