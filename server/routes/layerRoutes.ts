import { Router } from 'express';
import { z } from 'zod';

import type { FeatureCount, ObjectIdList } from '@/contract/features';

import { featureCursorSchema } from '../arcgis/features/cursor';
import { countFeatures, fetchFeaturePage, listObjectIds } from '../arcgis/features/queryFeatures';
import type { ServerContext } from '../arcgis/session';
import { layerIdSchema } from '../arcgis/webMap/layerId';
import { allowEmpty, bboxSchema, parseParameters } from './parameters';
import { openSession } from './requestSession';
import { sendFeaturePage } from './sendFeaturePage';

const pathSchema = z.object({ id: layerIdSchema });
const areaQuerySchema = z.object({ bbox: bboxSchema });
const featureQuerySchema = areaQuerySchema.extend({ cursor: allowEmpty(featureCursorSchema) });

export function createLayerRoutes(context: ServerContext): Router {
  const router = Router();

  router.get('/:id/features', async (request, response) => {
    const session = openSession(context, response);
    const { id } = parseParameters(pathSchema, request.params);
    const { bbox, cursor } = parseParameters(featureQuerySchema, request.query);
    await sendFeaturePage(response, await fetchFeaturePage(session, id, bbox, cursor));
  });

  router.get('/:id/count', async (request, response) => {
    const session = openSession(context, response);
    const { id } = parseParameters(pathSchema, request.params);
    const { bbox } = parseParameters(areaQuerySchema, request.query);
    response.json({ featureCount: await countFeatures(session, id, bbox) } satisfies FeatureCount);
  });

  router.get('/:id/ids', async (request, response) => {
    const session = openSession(context, response);
    const { id } = parseParameters(pathSchema, request.params);
    const { bbox } = parseParameters(areaQuerySchema, request.query);
    response.json({ objectIds: await listObjectIds(session, id, bbox) } satisfies ObjectIdList);
  });

  return router;
}
