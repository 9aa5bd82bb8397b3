import {
  buildLayerDefinition,
  buildRow,
  buildRows,
  createQueryHandler,
  listIds,
  type QueryBehavior,
  type Row,
} from '@/test/server/arcgisBuilders';
import type { MockHandler } from '@/test/server/mockHost';
import {
  LAYER_PATH,
  QUERY_PATH,
  startTestBackend,
  type TestBackend,
} from '@/test/server/testBackend';

import { MAX_PAGE_COUNT } from '../../limits';
import { encodeCursor } from './cursor';

const NO_PAGINATION = { advancedQueryCapabilities: undefined };

async function startWithRows(rows: Row[], behavior: QueryBehavior = {}, definition = {}) {
  const backend = await startTestBackend();
  backend.portal.setReply(LAYER_PATH, buildLayerDefinition(definition));
  backend.portal.setReply(QUERY_PATH, createQueryHandler(rows, behavior));
  return backend;
}

async function getObjectIds(backend: TestBackend, cursor?: string) {
  return (await backend.getAllFeatures({ cursor })).map((feature) => feature.objectId);
}

describe('paging', () => {
  it.each<[string, QueryBehavior, object]>([
    ['pages by offset', {}, {}],
    ['caps pages below the requested count', { pageLimit: 4 }, {}],
    ['returns one record per page', { pageLimit: 1 }, {}],
    ['ignores resultOffset', { ignoresOffset: true }, {}],
    ['omits exceededTransferLimit', { omitsLimitFlag: true }, {}],
    ['ignores resultOffset and omits the flag', { ignoresOffset: true, omitsLimitFlag: true }, {}],
    ['has no pagination', {}, NO_PAGINATION],
    [
      'truncates at a limit that it does not state',
      { pageLimit: 7, omitsLimitFlag: true },
      { ...NO_PAGINATION, maxRecordCount: undefined },
    ],
  ])('delivers every feature once from a service that %s', async (_name, behavior, definition) => {
    const backend = await startWithRows(buildRows(35), behavior, definition);

    expect(await getObjectIds(backend)).toEqual(listIds(35));
  });

  it.each([0, 1, 9, 10, 11, 19, 20])(
    'ends after %i features at a page size of 10',
    async (count) => {
      const backend = await startWithRows(buildRows(count));

      expect(await getObjectIds(backend)).toEqual(listIds(count));
    },
  );

  it.each<[string, (objectId: number) => boolean]>([
    ['short pages', (objectId) => objectId % 3 === 0],
    ['an empty first page', (objectId) => objectId > 25],
    ['empty pages in the middle', (objectId) => objectId < 5 || objectId > 32],
  ])('continues past %s with exceededTransferLimit', async (_name, matchesFilter) => {
    const backend = await startWithRows(buildRows(35), { matchesFilter });

    expect(await getObjectIds(backend)).toEqual(listIds(35).filter(matchesFilter));
  });

  it('delivers every feature once from a service that ignores orderByFields', async () => {
    const backend = await startWithRows(buildRows(35).reverse());

    const objectIds = await getObjectIds(backend);

    expect(objectIds.sort((left, right) => left - right)).toEqual(listIds(35));
  });

  it('sends no paging parameters to a service without pagination', async () => {
    const backend = await startWithRows(buildRows(15), {}, NO_PAGINATION);

    await backend.getAllFeatures();

    const names = backend.portal
      .listRequests(QUERY_PATH)
      .flatMap(({ parameters }) => Object.keys(parameters));
    expect(names).not.toContain('resultOffset');
  });

  it('skips no feature when an earlier one is deleted between two pages', async () => {
    const rows = buildRows(25);
    const backend = await startWithRows(rows);
    const { body: firstPage } = await backend.requestPage();

    rows.splice(0, 3);

    expect(await getObjectIds(backend, firstPage.nextCursor)).toEqual(listIds(25).slice(10));
  });

  it('accepts that a listed feature was deleted before its page was read', async () => {
    const rows = buildRows(13);
    const backend = await startWithRows(rows, {}, NO_PAGINATION);
    const { body: firstPage } = await backend.requestPage();

    rows.splice(11, 1);

    expect(await getObjectIds(backend, firstPage.nextCursor)).toEqual([11, 13]);
  });

  it.each([
    ['offset', {}],
    ['object id', NO_PAGINATION],
  ])(
    'keeps two features with one id across the boundary of pages by %s',
    async (_name, definition) => {
      const rows = buildRows(15);
      rows.splice(10, 0, buildRow(10, { geometry: buildRow(500).geometry }));
      const backend = await startWithRows(rows, {}, definition);

      expect(new Set(await getObjectIds(backend)).size).toBe(16);
    },
  );

  it('keeps two features with one id whose order changes between two pages', async () => {
    const rows = buildRows(15);
    rows.splice(10, 0, buildRow(10, { geometry: buildRow(500).geometry }));
    const backend = await startWithRows(rows);
    const { body: firstPage } = await backend.requestPage();

    [rows[9], rows[10]] = [rows[10], rows[9]];
    const laterFeatures = await backend.getAllFeatures({ cursor: firstPage.nextCursor });

    const features = [...firstPage.features, ...laterFeatures];
    const geometriesById = new Map(
      features.map(({ objectId, geometry }) => [objectId, JSON.stringify(geometry)]),
    );
    expect(new Set(geometriesById.values()).size).toBe(16);
  });
});

describe('a reply that cannot be completed', () => {
  const truncateWithoutIds: MockHandler = ({ parameters }) =>
    parameters.returnIdsOnly
      ? { objectIds: null }
      : { features: [buildRow(1, { attributes: {} })], exceededTransferLimit: true };
  const withholdRecords: MockHandler = ({ parameters }) =>
    parameters.returnIdsOnly
      ? { objectIds: [1, 2] }
      : { features: [], exceededTransferLimit: true };

  it.each<[string, MockHandler]>([
    ['HTML', (_request, response) => response.send('<html>Sign in to the Wi-Fi</html>')],
    ['truncated JSON', (_request, response) => response.type('json').send('{"features":[{"a"')],
    ['an empty body', (_request, response) => response.end()],
    ['JSON without features', () => ({})],
    ['a proxy error page', (_request, response) => response.status(503).send('<html></html>')],
    [
      'a firewall page with status 403',
      (_request, response) => response.status(403).send('<html></html>'),
    ],
    ['endless empty pages', () => ({ features: [], exceededTransferLimit: true })],
    ['the same page forever', () => ({ features: buildRows(10), exceededTransferLimit: true })],
    ['ids whose records never arrive', withholdRecords],
    ['a truncated page of records without ids', truncateWithoutIds],
  ])('fails the layer for %s', async (_name, handler) => {
    const backend = await startTestBackend();
    backend.portal.setReply(QUERY_PATH, handler);

    await expect(backend.getAllFeatures()).rejects.toThrow('upstreamFailed');
  });

  it('fails the layer at the page limit', async () => {
    const backend = await startWithRows(buildRows(35));
    const position = { mode: 'offset', offset: 9, lastObjectId: 10 } as const;
    const cursor = encodeCursor({ pageIndex: MAX_PAGE_COUNT - 1, position });

    await expect(backend.getAllFeatures({ cursor })).rejects.toThrow('limitExceeded');
  });
});
