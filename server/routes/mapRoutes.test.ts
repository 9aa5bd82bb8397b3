import {
  buildArcgisError,
  buildItem,
  buildLayerDefinition,
  listIds,
  WEB_MAP_ID,
} from '@/test/server/arcgisBuilders';
import {
  ITEM_PATH,
  LAYER_PATH,
  REST_PATH,
  startTestBackend,
  USER_TOKEN,
} from '@/test/server/testBackend';

const SEARCH_PATH = `${REST_PATH}/search`;
const MAP_PATH = `/maps/${WEB_MAP_ID}`;

describe('GET /maps', () => {
  async function searchMaps({ query = '', user = {}, reply = {} }) {
    const { portal, sendRequest } = await startTestBackend();
    portal.setReply(`${REST_PATH}/community/self`, { username: 'crew', ...user });
    portal.setReply(SEARCH_PATH, { results: [], nextStart: -1, ...reply });
    const { body } = await sendRequest(`/maps?${query}`);
    return { body, searchRequest: portal.listRequests(SEARCH_PATH)[0] };
  }

  it("restricts the search to the user's own, organisation and group maps", async () => {
    const { searchRequest } = await searchMaps({ user: { orgId: 'org1', groups: [{ id: 'g1' }] } });

    expect(searchRequest.parameters.q).toBe(
      'type:"Web Map" -type:"Web Mapping Application" AND (owner:"crew" OR orgid:org1 OR group:g1)',
    );
  });

  it('keeps search text inside one quoted phrase', async () => {
    const { searchRequest } = await searchMaps({
      query: `q=${encodeURIComponent('a\\" OR access:"public')}`,
    });

    expect(searchRequest.parameters.q).toMatch(/\(owner:"crew"\) AND "a OR access: public"$/);
  });

  it('posts the search of a user with many groups', async () => {
    const groups = listIds(200).map((id) => ({ id: `group${id}` }));

    expect((await searchMaps({ user: { groups } })).searchRequest.method).toBe('POST');
  });

  it('lists only results whose type is exactly Web Map', async () => {
    const extent = [
      [-120, 49],
      [-119, 50],
    ];
    const results = [
      buildItem({ type: 'Web Mapping Application' }),
      buildItem({ extent, thumbnail: 'a.png' }),
    ];

    expect((await searchMaps({ reply: { results } })).body).toEqual({
      maps: [
        {
          id: WEB_MAP_ID,
          title: 'Utilities',
          thumbnailUrl: `${MAP_PATH}/thumbnail`,
          modified: '2023-11-14T22:13:20.000Z',
          extent: { xmin: -120, ymin: 49, xmax: -119, ymax: 50 },
        },
      ],
      nextCursor: null,
    });
  });

  it('continues from the cursor of the previous page', async () => {
    const { body } = await searchMaps({ reply: { nextStart: 101 } });

    const { searchRequest } = await searchMaps({ query: `cursor=${body.nextCursor}` });

    expect(searchRequest.parameters.start).toBe('101');
  });
});

describe('GET /maps/:id', () => {
  it.each([
    [buildArcgisError(498), 401],
    [buildArcgisError(499), 401],
    [buildArcgisError(403), 403],
    [buildArcgisError(400, 'Item does not exist', { messageCode: 'CONT_0001' }), 404],
    [buildItem({ type: 'Feature Service' }), 404],
    [buildArcgisError(500), 502],
  ])('answers the item %j with status %i', async (reply, expectedStatus) => {
    const { portal, sendRequest } = await startTestBackend();
    portal.setReply(ITEM_PATH, reply);

    expect((await sendRequest(MAP_PATH)).status).toBe(expectedStatus);
  });

  it('fails instead of listing no layers when the data is not a web map', async () => {
    const { portal, sendRequest } = await startTestBackend();
    portal.setReply(`${ITEM_PATH}/data`, {});

    expect((await sendRequest(MAP_PATH)).status).toBe(502);
  });

  it('shows an edit made since the previous request', async () => {
    const { portal, sendRequest } = await startTestBackend();
    await sendRequest(MAP_PATH);
    const editedAt = '2026-03-01T00:00:00.000Z';
    portal.setReply(ITEM_PATH, buildItem({ modified: Date.parse(editedAt) }));
    portal.setReply(
      LAYER_PATH,
      buildLayerDefinition({ editingInfo: { lastEditDate: Date.parse(editedAt) } }),
    );

    const { body } = await sendRequest(MAP_PATH);

    expect(body).toMatchObject({ modified: editedAt, layers: [{ lastEditedAt: editedAt }] });
  });

  it.each([
    [buildArcgisError(403), 'noAccess', null],
    [buildArcgisError(404), 'failed', 'notFound'],
    [buildArcgisError(500), 'failed', 'serviceError'],
    [{}, 'failed', 'serviceError'],
    [{ type: 'Raster Layer' }, 'unsupported', 'imagery'],
    [{ type: 'Table' }, 'unsupported', 'layerType'],
    [{ type: 'Annotation Layer', geometryType: 'esriGeometryPolygon' }, 'unsupported', 'layerType'],
  ])('lists a layer whose definition has become %j as %s', async (reply, status, statusReason) => {
    const { portal, getLayers } = await startTestBackend();
    await getLayers();
    portal.setReply(LAYER_PATH, reply);

    expect(await getLayers()).toMatchObject([{ name: 'Water mains', status, statusReason }]);
  });

  it('opens the map while one layer never answers', async () => {
    const { portal, layerUrl, setLayers, getLayers } = await startTestBackend({
      config: { layerTimeoutMs: 2000 },
    });
    portal.setReply('/stalled/FeatureServer/0', () => undefined);
    setLayers(
      { id: 'gas', url: `${portal.origin}/stalled/FeatureServer/0` },
      { id: 'water', url: layerUrl },
    );

    expect(await getLayers()).toMatchObject([
      { status: 'failed', statusReason: 'timeout' },
      { status: 'available' },
    ]);
  });

  it('sends at most 16 requests at a time to one service', async () => {
    const { portal, layerUrl, setLayers, getLayers } = await startTestBackend({
      config: { layerTimeoutMs: 2000 },
    });
    const paths = listIds(40).map((id) => `/stalled/FeatureServer/${id}`);
    paths.forEach((path) => portal.setReply(path, () => undefined));
    const stalledLayers = paths.map((path) => ({ id: path, url: portal.origin + path }));
    // `layerTimeoutMs` starts when a layer arrives.
    setLayers(...stalledLayers, { id: 'water', url: layerUrl });

    await getLayers();

    expect(paths.flatMap(portal.listRequests)).toHaveLength(16);
  });
});

describe('GET /maps/:id/thumbnail', () => {
  async function requestThumbnail(thumbnail: string | null, contentType = 'image/png') {
    const { portal, sendRequest } = await startTestBackend();
    portal.setReply(ITEM_PATH, buildItem({ thumbnail }));
    portal.setReply(`${ITEM_PATH}/info/thumbnail/a%20b.png`, ({ token }, response) =>
      token === USER_TOKEN
        ? response.type(contentType).send(Buffer.from('pixels'))
        : buildArcgisError(499),
    );
    return sendRequest(`${MAP_PATH}/thumbnail`);
  }

  it("returns the image, fetched with the user's token", async () => {
    const { headers, body } = await requestThumbnail('thumbnail/a b.png');

    expect([headers.get('Content-Type'), body]).toEqual(['image/png', 'pixels']);
  });

  it.each([null, '../../../../community/self'])(
    'answers 404 when the path is %s',
    async (thumbnail) => {
      expect((await requestThumbnail(thumbnail)).status).toBe(404);
    },
  );

  it.each(['text/html', 'image/svg+xml'])('does not pass on %s', async (contentType) => {
    expect((await requestThumbnail('thumbnail/a b.png', contentType)).status).toBe(502);
  });
});
