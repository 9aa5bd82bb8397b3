import { Router, type Request } from 'express';
import { z } from 'zod';

import { createItemId, type PortalMap } from '../content/portalMap';
import { drawThumbnail } from '../formats/drawThumbnail';
import {
  formatItem,
  formatWebMap,
  getGroupId,
  ORGANIZATION_ID,
  THUMBNAIL_PATH,
} from '../formats/formatWebMap';
import { SERVER_PATH, type PortalState } from '../portalState';
import { TEST_ACCOUNTS, type TestUsername } from '../testAccounts';
import { TOKEN_LIFETIMES_S } from '../tokenRegistry';
import { ArcgisError, createJsonHandler, getToken, parseParameters } from './arcgisProtocol';
import { LOCATOR_PATH } from './locatorRoutes';
import { searchItems } from './searchItems';

const serverTokenSchema = z.object({ serverUrl: z.string() });

function formatUser(username: TestUsername): object {
  const { fullName } = TEST_ACCOUNTS[username];
  const groups = [{ id: getGroupId(username), title: `Maps for ${fullName}` }];
  return { id: createItemId(username), username, fullName, orgId: ORGANIZATION_ID, groups };
}

/** Serves `sharing/rest`, apart from OAuth. */
export function createPortalRoutes(state: PortalState): Router {
  const serverUrl = state.origin + SERVER_PATH;

  function authenticate(request: Request): TestUsername {
    return state.tokens.authenticate('access', getToken(request));
  }

  function listReadableMaps(request: Request): PortalMap[] {
    const username = authenticate(request);
    return state.maps.filter(({ sharedWith }) => [username, 'public'].includes(sharedWith));
  }

  function findMap(request: Request): PortalMap {
    const map = listReadableMaps(request).find(({ id }) => id === request.params.itemId);
    if (map) return map;
    const message = 'Item does not exist or is inaccessible.';
    throw new ArcgisError(400, message, { messageCode: 'CONT_0001' });
  }

  function describePortal(request: Request): object {
    return {
      id: ORGANIZATION_ID,
      name: 'City of Lakeview',
      isPortal: true,
      user: formatUser(authenticate(request)),
      helperServices: { geocode: [{ url: serverUrl + LOCATOR_PATH }] },
    };
  }

  function generateServerToken(request: Request): object {
    const username = authenticate(request);
    const requestedUrl = parseParameters(request, serverTokenSchema).serverUrl;
    if (!`${requestedUrl}/`.startsWith(`${serverUrl}/`)) {
      throw new ArcgisError(400, 'Unable to generate token for this server');
    }
    const expires = Date.now() + TOKEN_LIFETIMES_S.server * 1000;
    return { token: state.tokens.issueToken('server', username), expires, ssl: false };
  }

  const repliesByPath: Record<string, (request: Request) => object> = {
    '/portals/self': describePortal,
    '/community/self': (request) => formatUser(authenticate(request)),
    '/search': (request) => searchItems(request, listReadableMaps(request)),
    '/content/items/:itemId': (request) => formatItem(findMap(request)),
    '/content/items/:itemId/data': (request) => formatWebMap(findMap(request), serverUrl),
  };

  const router = Router();
  for (const [path, createReply] of Object.entries(repliesByPath)) {
    router.all(path, createJsonHandler(createReply));
  }
  router.post('/generateToken', createJsonHandler(generateServerToken));
  router.get(`/content/items/:itemId/info/${THUMBNAIL_PATH}`, async (request, response) => {
    const thumbnail = await drawThumbnail(findMap(request));
    response.type('png').send(thumbnail);
  });
  return router;
}
