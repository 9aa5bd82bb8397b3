import { Router } from 'express';
import { z } from 'zod';

import type { PlaceList } from '@/contract/places';

import { searchPlaces } from '../arcgis/portal/searchPlaces';
import type { ServerContext } from '../arcgis/session';
import { allowEmpty, parseParameters, positionSchema, searchTextSchema } from './parameters';
import { openSession } from './requestSession';

const searchSchema = z.object({ q: searchTextSchema.min(1), near: allowEmpty(positionSchema) });

export function createPlaceRoutes(context: ServerContext): Router {
  return Router().get('/', async (request, response) => {
    const session = openSession(context, response);
    const { q, near } = parseParameters(searchSchema, request.query);
    response.json({ places: await searchPlaces(session, q, near) } satisfies PlaceList);
  });
}
