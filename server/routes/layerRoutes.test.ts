import { once } from 'node:events';

import {
  buildArcgisError,
  buildLayerDefinition,
  buildRow,
  buildRows,
  WEB_MAP_ID,
} from '@/test/server/arcgisBuilders';
import {
  ITEM_PATH,
  LAYER_PATH,
  QUERY_PATH,
  startTestBackend,
  USER_TOKEN,
  WORLD_BBOX,
} from '@/test/server/testBackend';

async function requestPageOf(reply: object) {
  const { portal, requestPage } = await startTestBackend();
  portal.setReply(QUERY_PATH, reply);
  return requestPage();
}

describe('GET /layers/:id/features', () => {
  it('asks for all features that intersect the bbox, in WGS84 and with z', async () => {
    const { portal, requestPage } = await startTestBackend();

    await requestPage({ bbox: '-120,49,-119,50' });

    expect(portal.listRequests(QUERY_PATH)[0].parameters).toMatchObject({
      where: '1=1',
      geometry: '-120,49,-119,50',
      geometryType: 'esriGeometryEnvelope',
      spatialRel: 'esriSpatialRelIntersects',
      inSR: '4326',
      outSR: '4326',
      outFields: '*',
      returnZ: 'true',
    });
  });

  it("keys attributes by the exact names of the layer's fields", async () => {
    const { body } = await requestPageOf({
      features: [buildRow(1, { attributes: { objectid: 7, MATERIAL: 'DI' } })],
    });

    expect(body.features).toEqual([
      { objectId: 7, geometry: expect.anything(), attributes: { OBJECTID: 7, material: 'DI' } },
    ]);
  });

  it('counts records without geometry and delivers the others', async () => {
    const { body } = await requestPageOf({
      features: [buildRow(1, { geometry: null }), buildRow(2), null],
    });

    expect(body).toMatchObject({ features: [{ objectId: 2 }], omittedFeatureCount: 2 });
  });

  it('gives a record without an object id the same id in every reply', async () => {
    const rows = [1, 2].map((index) => buildRow(index, { attributes: {} }));

    const { body: bothRecords } = await requestPageOf({ features: rows });
    const { body: secondRecord } = await requestPageOf({ features: rows.slice(1) });

    expect(secondRecord.features[0].objectId).toBe(bothRecords.features[1].objectId);
  });

  it.each([250, 251, 500, 2000])(
    'sends a page of %i features as one JSON document',
    async (count) => {
      const { body } = await requestPageOf({
        features: buildRows(count),
        exceededTransferLimit: false,
      });

      expect({ ...body, features: body.features.length }).toEqual({
        features: count,
        nextCursor: null,
        omittedFeatureCount: 0,
      });
    },
  );

  it('delivers an exact copy of a record once', async () => {
    const { body } = await requestPageOf({ features: [buildRow(1), buildRow(1)] });

    expect(body.features).toHaveLength(1);
  });

  it('fails the layer when the service ignores outSR', async () => {
    const { status, body } = await requestPageOf({
      spatialReference: { wkid: 4269 },
      features: buildRows(1),
    });

    expect([status, body.error.message]).toEqual([502, expect.stringContaining('received 4269')]);
  });

  it.each([
    buildArcgisError(429, 'Quota exceeded', { details: ['Retry after 42 sec.'] }),
    buildArcgisError(400, 'Too many requests. Retry after 42 sec.'),
  ])('passes on %j as 429 with Retry-After', async (reply) => {
    const { status, headers } = await requestPageOf(reply);

    expect([status, headers.get('Retry-After')]).toEqual([429, '42']);
  });

  it('answers 403 as soon as access is revoked', async () => {
    const { portal, getLayers, requestPage } = await startTestBackend();
    const [{ id: layerId }] = await getLayers();
    await requestPage({ layerId });
    portal.setReply(QUERY_PATH, buildArcgisError(403));

    expect((await requestPage({ layerId })).status).toBe(403);
  });

  it('answers 404 for a layer that is not in the web map', async () => {
    const { requestPage } = await startTestBackend();

    expect((await requestPage({ layerId: `${WEB_MAP_ID}.Z2Fz` })).status).toBe(404);
  });

  it('cancels the query when the client disconnects', async () => {
    const { portal, getLayers, sendRequest } = await startTestBackend({
      config: { requestTimeoutMs: 600_000 },
    });
    const [{ id }] = await getLayers();
    const controller = new AbortController();
    let queryClosed: Promise<unknown> | undefined;
    portal.setReply(QUERY_PATH, (_request, response) => {
      queryClosed = once(response, 'close');
      controller.abort();
    });

    await Promise.allSettled([
      sendRequest(`/layers/${id}/features?bbox=${WORLD_BBOX}`, { signal: controller.signal }),
    ]);

    await expect(queryClosed).resolves.toBeDefined();
  });
});

describe('ARCGIS_DATUM_TRANSFORMATIONS', () => {
  async function queryLayerIn(wkid: number, supportsDatumTransformation: boolean) {
    const { portal, requestPage } = await startTestBackend({
      environment: { ARCGIS_DATUM_TRANSFORMATIONS: '26911=108190' },
    });
    portal.setReply(
      LAYER_PATH,
      buildLayerDefinition({ sourceSpatialReference: { wkid }, supportsDatumTransformation }),
    );
    const { status } = await requestPage();
    return { status, parameters: portal.listRequests(QUERY_PATH)[0]?.parameters };
  }

  it('applies to a layer stored in the configured system', async () => {
    expect((await queryLayerIn(26911, true)).parameters.datumTransformation).toBe('108190');
  });

  it('leaves a layer in another system to its service', async () => {
    expect((await queryLayerIn(3857, true)).parameters).not.toHaveProperty('datumTransformation');
  });

  it('fails a layer whose service would ignore the transformation', async () => {
    expect((await queryLayerIn(26911, false)).status).toBe(502);
  });
});

describe('the document cache', () => {
  it('saves reading the web map again for each page', async () => {
    const { portal, getAllFeatures } = await startTestBackend();

    await getAllFeatures();

    expect(portal.listRequests(`${ITEM_PATH}/data`)).toHaveLength(1);
  });

  it("never gives one user's web map to another", async () => {
    const { portal, layerUrl, getLayers, sendRequest } = await startTestBackend();
    portal.setReply(`${ITEM_PATH}/data`, ({ token }) =>
      token === USER_TOKEN
        ? { operationalLayers: [{ id: 'mains', url: layerUrl }] }
        : buildArcgisError(403),
    );
    const [{ id }] = await getLayers();

    const { status } = await sendRequest(`/layers/${id}/features?bbox=${WORLD_BBOX}`, {
      headers: { Authorization: 'Bearer other-token' },
    });

    expect(status).toBe(403);
  });
});

describe('GET /layers/:id/count', () => {
  it("returns the service's count", async () => {
    const { getLayers, sendRequest } = await startTestBackend();
    const [{ id }] = await getLayers();

    expect((await sendRequest(`/layers/${id}/count?bbox=${WORLD_BBOX}`)).body).toEqual({
      featureCount: 3,
    });
  });
});

describe('GET /layers/:id/ids', () => {
  async function startIdBackend() {
    const { portal, getLayers, sendRequest } = await startTestBackend();
    const [{ id }] = await getLayers();
    return { portal, requestIds: () => sendRequest(`/layers/${id}/ids?bbox=${WORLD_BBOX}`) };
  }

  it("returns the service's object ids", async () => {
    const { requestIds } = await startIdBackend();

    expect((await requestIds()).body).toEqual({ objectIds: [1, 2, 3] });
  });

  it('shows an edit at once', async () => {
    const { portal, requestIds } = await startIdBackend();
    await requestIds();
    portal.setReply(QUERY_PATH, { objectIds: [7] });

    expect((await requestIds()).body).toEqual({ objectIds: [7] });
  });

  it('fails when the service truncates the list', async () => {
    const { portal, requestIds } = await startIdBackend();
    portal.setReply(QUERY_PATH, { objectIds: [1], exceededTransferLimit: true });

    expect((await requestIds()).status).toBe(502);
  });
});
