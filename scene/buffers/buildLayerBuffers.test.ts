import { PNG } from 'pngjs';
import { Triangle, Vector3 } from 'three';

import type { Feature } from '@/contract/features';
import type { Geometry } from '@/contract/geometry';
import { createLocalFrame } from '@/domain/geodesy/localFrame';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { buildLineFeature, buildSquareRing } from '@/test/builders/geometryBuilders';
import {
  buildFeature,
  buildMapLayer,
  buildPosition,
  buildSimpleRenderer,
  TEST_ORIGIN,
} from '@/test/builders/layerBuilders';
import { listRecords } from '@/test/fakes/describeDrawnFrame';

import { buildLayerBuffers } from './buildLayerBuffers';
import type { PathRecords } from './buildPathRecords';
import { unpackBytes } from './packSymbol';
import {
  ALONG_OFFSET,
  FIELD_OFFSETS,
  HEIGHT_KIND,
  PATH_STRIDE,
  POINT_STRIDE,
} from './vertexLayouts';

const POINT: Geometry = { type: 'Point', coordinates: buildPosition(0, 5) };

function buildBuffers(feature: Partial<Feature>, layer: Partial<MapLayer> = {}) {
  const frame = createLocalFrame(TEST_ORIGIN);
  return buildLayerBuffers([buildFeature(feature)], buildMapLayer(layer), frame);
}

/** Returns one field of each vertex, rounded to a millimetre. */
function readPathField({ records }: PathRecords, fieldOffset: number) {
  return listRecords(records, PATH_STRIDE)
    .slice(1, -1)
    .map((record) => Math.round(record[fieldOffset] * 1000) / 1000 + 0);
}

describe('lines', () => {
  it('stores each vertex once, in metres from the origin', () => {
    const { lines } = buildBuffers(
      buildLineFeature(1, buildPosition(3, 4), buildPosition(-150, 120)),
    );

    expect(readPathField(lines, FIELD_OFFSETS.eastM)).toEqual([3, -150]);
    expect(readPathField(lines, FIELD_OFFSETS.northM)).toEqual([4, 120]);
  });

  it('does not join the parts of a multipart line', () => {
    const coordinates = [
      [buildPosition(0, 0), buildPosition(3, 4), buildPosition(3, 6)],
      [buildPosition(9, 0), buildPosition(9, 2)],
    ];

    const { lines } = buildBuffers({ geometry: { type: 'MultiLineString', coordinates } });

    expect(readPathField(lines, ALONG_OFFSET)).toEqual([0, 5, 7, 0, 2]);
  });

  it.each([
    ['a vertical riser', [buildPosition(0, 0, -2), buildPosition(0, 0, -1)]],
    ['a line of one vertex', [buildPosition(0, 0)]],
  ])('gives %s a segment', (_name, positions) => {
    const { lines } = buildBuffers(buildLineFeature(1, ...positions));

    expect(readPathField(lines, ALONG_OFFSET)).toEqual([0, 0.001]);
  });

  it('classifies the height of each vertex on its own', () => {
    const positions = [-1.5, 0, 340].map((z, index) => buildPosition(0, index, z));

    const { lines } = buildBuffers(buildLineFeature(1, ...positions));

    const { relative, assumed, elevation } = HEIGHT_KIND;
    expect(readPathField(lines, FIELD_OFFSETS.heightKind)).toEqual([relative, assumed, elevation]);
  });

  it('raises the axis one radius above a recorded invert', () => {
    const { lines } = buildBuffers(
      { attributes: { DEPTH: '3,0', SIZE: '1200 mm' } },
      {
        depthField: { name: 'DEPTH', unit: 'm' },
        diameterField: { name: 'SIZE', unit: 'mm' },
        depthReference: 'invert',
      },
    );

    expect(readPathField(lines, FIELD_OFFSETS.heightM)).toEqual([-2.4, -2.4]);
    expect(readPathField(lines, FIELD_OFFSETS.radiusM)).toEqual([0.6, 0.6]);
  });

  it("takes the renderer's colour", () => {
    const { lines } = buildBuffers(
      {},
      { renderer: buildSimpleRenderer({ color: [255, 254, 253, 255] }) },
    );

    expect(unpackBytes(readPathField(lines, FIELD_OFFSETS.color)[0])).toEqual([255, 254, 253]);
  });
});

describe('polygons', () => {
  const geometry: Geometry = {
    type: 'Polygon',
    coordinates: [buildSquareRing(5), buildSquareRing(1)],
  };

  it('leaves a hole unfilled', () => {
    const { records, indices } = buildBuffers({ geometry }).fills;

    const vertices = listRecords(records, 5).map(([eastM, northM]) => new Vector3(eastM, northM));
    let areaM2 = 0;
    for (let index = 0; index < indices.length; index += 3) {
      const [first, second, third] = indices.subarray(index, index + 3);
      areaM2 += new Triangle(vertices[first], vertices[second], vertices[third]).getArea();
    }
    expect(areaM2).toBeCloseTo(96, 3);
  });

  it('draws only the boundaries of an outline-only symbol', () => {
    const renderer = buildSimpleRenderer({
      color: [0, 0, 0, 0],
      outlineColor: [255, 0, 0, 255],
      outlineWidthPx: 2,
    });

    const { fills, boundaries } = buildBuffers({ geometry }, { renderer });

    expect(fills.indices).toHaveLength(0);
    expect(readPathField(boundaries, ALONG_OFFSET)).toEqual([0, 10, 20, 30, 40, 0, 2, 4, 6, 8]);
  });

  it('closes an open ring', () => {
    const coordinates = [buildSquareRing(5).slice(0, -1)];

    const { boundaries } = buildBuffers({ geometry: { type: 'Polygon', coordinates } });

    expect(readPathField(boundaries, ALONG_OFFSET).pop()).toBe(40);
  });
});

describe('points', () => {
  it('draws a point that is in a line layer', () => {
    const { points } = buildBuffers({ geometry: POINT }, { geometryType: 'polyline' });

    expect(points).toHaveLength(POINT_STRIDE);
  });

  it('centres a premultiplied picture in its atlas cell', () => {
    const picture = new PNG({ width: 2, height: 2 });
    picture.data.set([255, 100, 0, 51]);
    const imageUri = `data:image/png;base64,${PNG.sync.write(picture).toString('base64')}`;

    const { atlas } = buildBuffers(
      { geometry: POINT },
      { renderer: buildSimpleRenderer({ imageUri }) },
    );

    const offset = (39 * 80 + 39) * 4;
    expect(atlas?.pixels.slice(offset, offset + 4)).toEqual(new Uint8Array([51, 20, 0, 51]));
  });

  it("falls back to the marker's shape when its picture is corrupt", () => {
    const renderer = buildSimpleRenderer({ imageUri: 'data:image/png;base64,AAAA' });

    const { atlas, points } = buildBuffers({ geometry: POINT }, { renderer });

    expect(atlas).toBeNull();
    expect(points).toHaveLength(POINT_STRIDE);
  });
});
