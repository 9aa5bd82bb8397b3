import { convertGeometry, type VertexFormat } from './geometry';
import { selectProjection } from './spatialReference';

const WGS84_FORMAT: VertexFormat = {
  projectToWgs84: selectProjection({ wkid: 4326 }),
  hasZ: false,
  hasM: false,
  keepsZ: true,
};

function buildClockwiseSquare(min: number, max: number) {
  return [
    [min, min],
    [min, max],
    [max, max],
    [max, min],
    [min, min],
  ];
}

function buildCounterclockwiseSquare(min: number, max: number) {
  return buildClockwiseSquare(min, max).reverse();
}

describe('vertices', () => {
  it.each([
    ['z', { hasZ: true }, [1, 2, -3], [1, 2, -3]],
    ['m', { hasM: true }, [1, 2, -3], [1, 2]],
    ['z and m', { hasZ: true, hasM: true }, [1, 2, -3, 40], [1, 2, -3]],
    ['a null z', { hasZ: true }, [1, 2, null], [1, 2]],
    ['an ellipsoidal z', { hasZ: true, keepsZ: false }, [1, 2, 300], [1, 2]],
  ])('converts a vertex with %s', (_name, format, vertex, expectedPosition) => {
    const geometry = convertGeometry({ points: [vertex] }, { ...WGS84_FORMAT, ...format });

    expect(geometry).toEqual({ type: 'MultiPoint', coordinates: [expectedPosition] });
  });

  it('honours hasM on the geometry itself', () => {
    expect(
      convertGeometry({ hasM: true, points: [[1, 2, -3]] }, WGS84_FORMAT)?.coordinates,
    ).toEqual([[1, 2]]);
  });

  it('converts Web Mercator', () => {
    // The worked example for EPSG method 1024: 100°20'00"W, 24°22'54.433"N.
    const point = { x: -11169055.58, y: 2800000, spatialReference: { wkid: 102100 } };

    expect(convertGeometry(point, WGS84_FORMAT)?.coordinates).toEqual([
      expect.closeTo(-(100 + 20 / 60), 6),
      expect.closeTo(24 + 22 / 60 + 54.433 / 3600, 6),
    ]);
  });

  it('throws for projected coordinates that are labelled WGS84', () => {
    expect(() => convertGeometry({ x: 312000, y: 5484000 }, WGS84_FORMAT)).toThrow(
      'not WGS84 degrees',
    );
  });

  it.each([
    null,
    { x: null, y: null },
    { x: 'NaN', y: 'NaN' },
    { points: [] },
    { paths: [] },
    { paths: [[[1, 2]]] },
    { paths: [[[1, 2], null, [3, 4]]] },
    { rings: [[]] },
    { curvePaths: [[[1, 2], { c: [] }]] },
  ])('finds no geometry in %j', (json) => {
    expect(convertGeometry(json, WGS84_FORMAT)).toBeNull();
  });

  it('keeps the paths of a polyline apart', () => {
    const paths = [buildClockwiseSquare(0, 1), buildClockwiseSquare(2, 3)];

    expect(convertGeometry({ paths }, WGS84_FORMAT)).toEqual({
      type: 'MultiLineString',
      coordinates: paths,
    });
  });
});

describe('rings', () => {
  function convertRings(...rings: number[][][]) {
    return convertGeometry({ rings }, WGS84_FORMAT);
  }

  it('puts the outer ring first and reverses the winding', () => {
    expect(convertRings(buildCounterclockwiseSquare(2, 3), buildClockwiseSquare(0, 9))).toEqual({
      type: 'Polygon',
      coordinates: [buildCounterclockwiseSquare(0, 9), buildClockwiseSquare(2, 3)],
    });
  });

  it('gives the hole of an island to the island', () => {
    const geometry = convertRings(
      buildClockwiseSquare(0, 9),
      buildCounterclockwiseSquare(1, 8),
      buildClockwiseSquare(2, 7),
      buildCounterclockwiseSquare(3, 6),
    );

    expect(geometry?.coordinates).toEqual([
      [buildCounterclockwiseSquare(0, 9), buildClockwiseSquare(1, 8)],
      [buildCounterclockwiseSquare(2, 7), buildClockwiseSquare(3, 6)],
    ]);
  });

  it('keeps a hole that touches its outer ring at a vertex', () => {
    const hole = [
      [9, 9],
      [5, 7],
      [7, 5],
      [9, 9],
    ];

    expect(convertRings(buildClockwiseSquare(0, 9), hole)?.type).toBe('Polygon');
  });

  it('draws an outer ring that has the winding of a hole', () => {
    expect(convertRings(buildCounterclockwiseSquare(0, 1))?.coordinates).toEqual([
      buildCounterclockwiseSquare(0, 1),
    ]);
  });

  it('omits a feature with thousands of both parts and holes', () => {
    const rings = Array.from({ length: 5000 }, () => [
      buildClockwiseSquare(0, 9),
      buildCounterclockwiseSquare(1, 8),
    ]);

    expect(convertRings(...rings.flat())).toBeNull();
  });

  it('closes an open ring', () => {
    expect(convertRings(buildClockwiseSquare(0, 1).slice(0, 4))?.coordinates).toEqual([
      buildCounterclockwiseSquare(0, 1),
    ]);
  });
});
