import type { FeaturePage } from '@/contract/features';
import { webMapSchema } from '@/contract/maps';
import { startHttpServer } from '@/dev/startHttpServer';
import { parseServerConfig, type ServerConfig } from '@/server/config';
import { createApp, type AppDependencies } from '@/server/createApp';

import {
  buildItem,
  buildLayerDefinition,
  buildRows,
  createQueryHandler,
  WEB_MAP_ID,
} from './arcgisBuilders';
import { startMockHost, type MockHost } from './mockHost';

export const USER_TOKEN = 'user-token';
export const REST_PATH = '/portal/sharing/rest';
export const ITEM_PATH = `${REST_PATH}/content/items/${WEB_MAP_ID}`;
export const LAYER_PATH = '/server/rest/services/Water/FeatureServer/0';
export const QUERY_PATH = `${LAYER_PATH}/query`;
export const WORLD_BBOX = '-180,-90,180,90';

const openServers: { close(): Promise<void> }[] = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

/** Starts a mock host that serves one layer of three features, and closes it after the test. */
export async function startLayerHost(): Promise<MockHost> {
  const host = await startMockHost();
  openServers.push(host);
  host.setReply(LAYER_PATH, buildLayerDefinition());
  host.setReply(QUERY_PATH, createQueryHandler(buildRows(3)));
  return host;
}

function createClient(backendUrl: string) {
  async function sendRequest(path: string, init: RequestInit = {}) {
    const headers = { Authorization: `Bearer ${USER_TOKEN}`, ...init.headers };
    const response = await fetch(backendUrl + path, { ...init, headers });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const body = isJson ? JSON.parse(await response.text()) : await response.text();
    return { status: response.status, headers: response.headers, body };
  }

  function postJson(path: string, json: unknown, extraHeaders = {}) {
    const headers = { 'Content-Type': 'application/json', ...extraHeaders };
    return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(json) });
  }

  async function getLayers() {
    return webMapSchema.parse((await sendRequest(`/maps/${WEB_MAP_ID}`)).body).layers;
  }

  /** Requests a page of `layerId`, or of the map's first layer. */
  async function requestPage({ layerId = '', bbox = WORLD_BBOX, cursor = '' } = {}) {
    const id = layerId || (await getLayers())[0].id;
    return sendRequest(`/layers/${id}/features?bbox=${bbox}&cursor=${cursor}`);
  }

  /** Follows `nextCursor` to the last page. Throws the error code of a page that fails. */
  async function getAllFeatures(query: Parameters<typeof requestPage>[0] = {}) {
    const layerId = query.layerId ?? (await getLayers())[0].id;
    const features: FeaturePage['features'] = [];
    let cursor: string | null = query.cursor ?? '';
    while (cursor !== null) {
      const { body } = await requestPage({ ...query, layerId, cursor });
      if (body.error) throw new Error(`${body.error.code}: ${body.error.message}`);
      features.push(...body.features);
      cursor = body.nextCursor;
    }
    return features;
  }

  return { sendRequest, postJson, getLayers, requestPage, getAllFeatures };
}

interface TestBackendOptions extends AppDependencies {
  environment?: Record<string, string>;
  config?: Partial<ServerConfig>;
}

/** Starts the real backend on a mock Enterprise portal whose web map has the layer `layerUrl`. */
export async function startTestBackend({
  environment,
  config,
  ...dependencies
}: TestBackendOptions = {}) {
  const portal = await startLayerHost();
  const portalUrl = `${portal.origin}/portal`;
  const layerUrl = portal.origin + LAYER_PATH;
  const setLayers = (...operationalLayers: unknown[]) =>
    portal.setReply(`${ITEM_PATH}/data`, { operationalLayers });
  portal.setReply(ITEM_PATH, buildItem());
  portal.setReply(`${REST_PATH}/community/self`, { id: 'user-1', username: 'crew' });
  setLayers({ id: 'mains', title: 'Water mains', url: layerUrl });

  const baseConfig = parseServerConfig({
    ARCGIS_ENTERPRISE_PORTALS: `${portalUrl}=client-1`,
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const server = await startHttpServer(createApp({ ...baseConfig, ...config }, dependencies));
  openServers.push(server);
  return { ...createClient(server.origin), portal, portalUrl, layerUrl, setLayers };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
