import { PNG } from 'pngjs';

import type { WebMap } from '@/contract/maps';
import { startLocalBackend, type LocalBackend } from '@/dev/startLocalBackend';
import { SAMPLE_LAYERS } from '@/domain/demo/sampleLayers';
import { buildPosition } from '@/test/builders/layerBuilders';

let backend: LocalBackend;
let accessToken: string;
let downtownMap: WebMap;

function fetchFromBackend(path: string) {
  return fetch(backend.backendUrl + path, { headers: { Authorization: `Bearer ${accessToken}` } });
}

function findLayer(layerName: string) {
  return downtownMap.layers.find(({ name }) => name === layerName)!;
}

beforeAll(async () => {
  backend = await startLocalBackend();
  const response = await fetch(`${backend.backendUrl}/auth/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(backend.portal.issueAuthorizationCode('crew')),
  });
  accessToken = (await response.json()).accessToken;
  const mapId = backend.portal.getMapId('Downtown utilities');
  downtownMap = await (await fetchFromBackend(`/maps/${mapId}`)).json();
});
afterAll(() => backend.close());

it.each(['water', 'gas', 'laterals', 'manholes', 'valves', 'easements'] as const)(
  'delivers the %s layer through the backend as it is defined',
  (layerId) => {
    const { name, renderer, popup, subtypes, hasZ, zMode } = SAMPLE_LAYERS[layerId];

    expect(findLayer(name)).toMatchObject({ renderer, popup, subtypes, hasZ, zMode });
  },
);

it('denies access to the fibre ducts', () => {
  expect(findLayer('Fibre ducts').status).toBe('noAccess');
});

it.each([
  ['Water mains', -1.2, 0, 'WM-20801'],
  ['Sewer mains', 0.3, 0, 'SM-20801'],
  ['Gas mains', 1.6, 0, 'GM-20801'],
  ['Manholes', 0.3, 10, 'MH-20801'],
])('has one of the %s at %d m east and %d m north', async (layerName, eastM, northM, assetId) => {
  const bbox = [
    buildPosition(eastM - 0.01, northM - 0.01),
    buildPosition(eastM + 0.01, northM + 0.01),
  ];

  const response = await fetchFromBackend(
    `/layers/${findLayer(layerName).id}/features?bbox=${bbox}`,
  );

  expect((await response.json()).features).toMatchObject([{ attributes: { ASSET_ID: assetId } }]);
});

it("draws the water mains' colour in the thumbnail", async () => {
  const response = await fetchFromBackend(downtownMap.thumbnailUrl!);

  const { data: pixels } = PNG.sync.read(Buffer.from(await response.arrayBuffer()));

  expect(pixels.includes(Buffer.from([30, 136, 255, 255]))).toBe(true);
});

it('locates an intersection by its street names', async () => {
  const [lon, lat] = buildPosition(0, 50);

  const { places } = await (await fetchFromBackend('/places?q=main+sixth')).json();

  expect(places).toEqual([{ name: 'Main Street & Sixth Avenue', lat, lon }]);
});
