import express, { type Express } from 'express';

import { startHttpServer, type ListenOptions } from '../startHttpServer';
import { DISTRICT_CENTER } from './content/district';
import { createItemId, type PortalMap, type OrientedPosition } from './content/portalMap';
import { SAMPLE_MAPS } from './content/sampleMaps';
import { findStartPosition } from './findStartPosition';
import { createPortalControls, type PortalControls } from './portalControls';
import { CLIENT_ID, PORTAL_PATH, SERVER_PATH, type PortalState } from './portalState';
import { convertPathToTitle, readGeoJsonDirectory } from './readGeoJsonDirectory';
import { ArcgisError, getParameters, getToken, sendArcgisError } from './routes/arcgisProtocol';
import { createOauthRoutes } from './routes/oauthRoutes';
import { createPortalRoutes } from './routes/portalRoutes';
import { createServerRoutes } from './routes/serverRoutes';
import { TokenRegistry } from './tokenRegistry';

export interface FakePortalOptions extends ListenOptions {
  /** A directory of GeoJSON files to publish as one more web map for `crew`. */
  dataDirectory?: string;
}

export interface FakePortal extends PortalControls {
  portalUrl: string;
  clientId: string;
  /** Where the simulated user should stand to see the data. */
  startPosition: OrientedPosition;
  close(): Promise<void>;
}

const MAX_LOGGED_REQUEST_COUNT = 2000;

function loadContent(dataDirectory?: string): {
  maps: PortalMap[];
  startPosition: OrientedPosition;
} {
  if (!dataDirectory) return { maps: [...SAMPLE_MAPS], startPosition: DISTRICT_CENTER };
  const layers = readGeoJsonDirectory(dataDirectory);
  const startPosition = findStartPosition(layers.flatMap(({ features }) => features));
  const dataMap: PortalMap = {
    id: createItemId(dataDirectory),
    title: convertPathToTitle(dataDirectory),
    sharedWith: 'crew',
    modifiedAtMs: Date.now(),
    layers,
    thumbnailView: { ...startPosition, headingDeg: 0, heightM: 200 },
  };
  return { maps: [dataMap, ...SAMPLE_MAPS], startPosition };
}

function createPortalApp(state: PortalState): Express {
  const app = express();
  app.use(express.urlencoded());
  app.use((request, _response, next) => {
    const { method, path } = request;
    const parameters = getParameters(request);
    state.requests.push({ method, path, parameters, token: getToken(request) });
    if (state.requests.length > MAX_LOGGED_REQUEST_COUNT) state.requests.shift();
    next();
  });
  app.use(`${PORTAL_PATH}/sharing/rest/oauth2`, createOauthRoutes(state));
  app.use(`${PORTAL_PATH}/sharing/rest`, createPortalRoutes(state));
  app.use(SERVER_PATH, createServerRoutes(state));
  app.use((_request, _response, next) => next(new ArcgisError(400, 'Invalid URL')));
  app.use(sendArcgisError);
  return app;
}

/** Starts a stand-in for an ArcGIS Enterprise portal and its federated server. */
export async function startFakePortal(options: FakePortalOptions = {}): Promise<FakePortal> {
  const { maps, startPosition } = loadContent(options.dataDirectory);
  // The routes are mounted afterwards, because their replies contain the origin.
  const app = express();
  const { origin, close } = await startHttpServer(app, options);

  const state: PortalState = {
    origin,
    tokens: new TokenRegistry(),
    maps,
    faultsByLayerName: new Map(),
    requests: [],
  };
  app.use(createPortalApp(state));

  return {
    ...createPortalControls(state),
    portalUrl: origin + PORTAL_PATH,
    clientId: CLIENT_ID,
    startPosition,
    close,
  };
}
