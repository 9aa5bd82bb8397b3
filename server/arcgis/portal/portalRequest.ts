import { requestJson } from '../arcgisRequest';
import type { Session } from '../session';

/** Sends a request whose reply is never cached. `path` is relative to `/sharing/rest/`. */
export async function queryPortal(
  { upstream, portal, token }: Pick<Session, 'upstream' | 'portal' | 'token'>,
  path: string,
  parameters?: Record<string, string>,
): Promise<unknown> {
  const { json } = await requestJson(upstream, {
    url: `${portal.restUrl}/${path}`,
    parameters,
    token,
  });
  return json;
}

export function loadPortalDocument(session: Session, path: string): Promise<unknown> {
  const { upstream, portal, token } = session;
  return session.loadCached(`portal ${path}`, () =>
    requestJson(upstream, { url: `${portal.restUrl}/${path}`, token }),
  );
}
