import { Router } from 'express';
import { z } from 'zod';

import { fetchThumbnail, itemIdSchema } from '../arcgis/portal/items';
import { MAX_SEARCH_START, searchWebMaps } from '../arcgis/portal/searchWebMaps';
import type { ServerContext } from '../arcgis/session';
import { loadWebMap } from '../arcgis/webMap/loadWebMap';
import { allowEmpty, parseParameters, searchTextSchema } from './parameters';
import { openSession } from './requestSession';

const mapCursorSchema = z
  .string()
  .regex(/^[1-9]\d*$/, 'expected the nextCursor of the previous page')
  .transform(Number)
  .pipe(z.number().max(MAX_SEARCH_START));
const searchSchema = z.object({
  q: searchTextSchema.default(''),
  cursor: allowEmpty(mapCursorSchema),
});
const pathSchema = z.object({ id: itemIdSchema });

export function createMapRoutes(context: ServerContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const session = openSession(context, response);
    const { q, cursor = 1 } = parseParameters(searchSchema, request.query);
    response.json(await searchWebMaps(session, q, cursor));
  });

  router.get('/:id', async (request, response) => {
    // The app detects edits and revoked access from this reply, so it never comes from the cache.
    const session = openSession(context, response, 'refresh');
    const { id } = parseParameters(pathSchema, request.params);
    response.json(await loadWebMap(session, id));
  });

  router.get('/:id/thumbnail', async (request, response) => {
    const session = openSession(context, response);
    const { id } = parseParameters(pathSchema, request.params);
    const { contentType, body } = await fetchThumbnail(session, id);
    response.type(contentType).send(body);
  });

  return router;
}
