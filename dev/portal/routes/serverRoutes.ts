import { Router, type Request, type RequestHandler } from 'express';

import type { PortalLayer } from '../content/portalMap';
import { formatLayer, SERVER_VERSION } from '../formats/formatLayer';
import { PORTAL_PATH, type PortalState } from '../portalState';
import { ArcgisError, createJsonHandler, getToken } from './arcgisProtocol';
import { applyQueryFault } from './layerFaults';
import { createLocatorRoutes } from './locatorRoutes';
import { queryLayer } from './queryLayer';

const LAYER_PATH = '/rest/services/:mapId/FeatureServer/:layerIndex';

/** Serves the ArcGIS Server site that is federated with the portal. */
export function createServerRoutes(state: PortalState): Router {
  function describeServer(): object {
    const portalUrl = state.origin + PORTAL_PATH;
    const tokenServicesUrl = `${portalUrl}/sharing/rest/generateToken`;
    return {
      currentVersion: SERVER_VERSION,
      owningSystemUrl: portalUrl,
      authInfo: { isTokenBasedSecurity: true, tokenServicesUrl },
    };
  }

  function findLayer(request: Request): PortalLayer {
    const username = state.tokens.authenticate('server', getToken(request));
    const map = state.maps.find(({ id }) => id === request.params.mapId);
    const layer = map?.layers[Number(request.params.layerIndex)];
    if (!map || !layer) throw new ArcgisError(404, 'Service not found');

    const isDenied = layer.isRestricted || state.faultsByLayerName.get(layer.name)?.type === 'deny';
    if (!isDenied && map.sharedWith === username) return layer;
    const message = 'You do not have permissions to access this resource.';
    throw new ArcgisError(403, message, { messageCode: 'GWM_0003' });
  }

  const requireToken: RequestHandler = (request, _response, next) => {
    state.tokens.authenticate('server', getToken(request));
    next();
  };

  const injectFault: RequestHandler = async (request, response, next) => {
    const fault = state.faultsByLayerName.get(findLayer(request).name);
    const isAnswered = fault && (await applyQueryFault(fault, response));
    if (!isAnswered) next();
  };

  const sendDefinition = createJsonHandler((request) =>
    formatLayer(findLayer(request), Number(request.params.layerIndex)),
  );
  const sendQueryResult = createJsonHandler((request) => queryLayer(request, findLayer(request)));

  return Router()
    .all('/rest/info', createJsonHandler(describeServer))
    .all(LAYER_PATH, sendDefinition)
    .all(`${LAYER_PATH}/query`, injectFault, sendQueryResult)
    .use(requireToken, createLocatorRoutes());
}
