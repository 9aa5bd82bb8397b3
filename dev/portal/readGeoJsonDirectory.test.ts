import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readGeoJsonDirectory } from './readGeoJsonDirectory';

const POINT = { type: 'Point', coordinates: [10, 50] };
const LINE = { type: 'LineString', coordinates: [POINT.coordinates, [10, 50.001]] };

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'geojson-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function formatCollection(...features: object[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function readText(text: string) {
  writeFileSync(path.join(directory, 'storm_mains.geojson'), text);
  return readGeoJsonDirectory(directory);
}

it('infers the type of each field from all of its values', () => {
  const [{ fields }] = readText(
    formatCollection(
      { geometry: LINE, properties: { count: 1, depth: 2, size: 300 } },
      { geometry: LINE, properties: { count: null, depth: 2.5, size: 'Unknown' } },
    ),
  );

  expect(fields.map(({ type }) => type)).toEqual(['integer', 'double', 'string']);
});

it('splits a file of mixed geometries into one layer for each type', () => {
  const geometry = { type: 'GeometryCollection', geometries: [LINE, POINT] };

  const layers = readText(formatCollection({ geometry }));

  expect(layers.map(({ name }) => name)).toEqual(['Storm mains (lines)', 'Storm mains (points)']);
});

it('gives each layer its own colour', () => {
  writeFileSync(path.join(directory, 'water.json'), formatCollection({ geometry: LINE }));

  const [first, second] = readText(formatCollection({ geometry: LINE }));

  expect(first.renderer).not.toEqual(second.renderer);
});

it('skips a feature without geometry and keeps the others', () => {
  const [{ features }] = readText(formatCollection({ geometry: null }, { geometry: POINT }));

  expect(features).toEqual([{ objectId: 1, geometry: POINT, attributes: {} }]);
});

it('reads a file that starts with a byte order mark', () => {
  expect(readText(`\uFEFF${formatCollection({ geometry: POINT })}`)).toHaveLength(1);
});

it('names a file that is not JSON', () => {
  expect(() => readText('{"type":')).toThrow(/storm_mains\.geojson.*SyntaxError/);
});

it('names a feature whose coordinates are projected', () => {
  const text = formatCollection({ geometry: { type: 'Point', coordinates: [312000, 5484000] } });

  expect(() => readText(text)).toThrow(/WGS84.*features\.0\.geometry/);
});

it('rejects a directory without features', () => {
  expect(() => readGeoJsonDirectory(directory)).toThrow('has no .geojson or .json file');
});
