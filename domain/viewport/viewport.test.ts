import { computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';

import {
  computeVisibleExtent,
  convertToScreenPoint,
  convertToLatLon,
  fitExtent,
  panViewport,
  zoomViewport,
} from './viewport';

const SIZE = { widthPx: 400, heightPx: 800 };
const VIEWPORT = { center: TEST_ORIGIN, metersPerPx: 0.5 };

describe('viewport', () => {
  it('draws north up and east to the right', () => {
    const point = convertToScreenPoint(VIEWPORT, SIZE, translatePosition(TEST_ORIGIN, 10, 30));

    expect(point).toEqual({ xPx: expect.closeTo(220), yPx: expect.closeTo(340) });
  });

  it('moves the centre against the finger', () => {
    const { center } = panViewport(VIEWPORT, 100, 40);

    expect(computeOffset(TEST_ORIGIN, center)).toMatchObject({
      eastM: expect.closeTo(-50),
      northM: expect.closeTo(20),
    });
  });

  it.each([0.5, 3, 1000])('keeps the position under a pinch by %d in place', (factor) => {
    const focus = { xPx: 50, yPx: 700 };
    const position = convertToLatLon(VIEWPORT, SIZE, focus);

    const point = convertToScreenPoint(zoomViewport(VIEWPORT, SIZE, factor, focus), SIZE, position);

    expect(point).toEqual({ xPx: expect.closeTo(50, 0), yPx: expect.closeTo(700, 0) });
  });

  it('covers the true ground size of the pane', () => {
    const extent = computeVisibleExtent({ center: { lat: 60, lon: 0 }, metersPerPx: 1 }, SIZE);

    // At 60° a degree of longitude is 55,800 m and a degree of latitude 111,412 m.
    expect(extent.xmax).toBeCloseTo(200 / 55_800, 7);
    expect(extent.ymin).toBeCloseTo(60 - 400 / 111_412, 7);
  });

  it('covers both sides of the antimeridian', () => {
    const viewport = { center: { lat: -16.8, lon: 179.9999 }, metersPerPx: 1 };

    expect(computeVisibleExtent(viewport, SIZE)).toMatchObject({
      xmin: expect.closeTo(179.998, 3),
      xmax: expect.closeTo(180.002, 3),
    });
  });

  it('fits an extent by its tighter dimension', () => {
    const viewport = fitExtent({ xmin: 0, ymin: -0.01, xmax: 0.02, ymax: 0.01 }, SIZE);

    expect(viewport).toEqual({
      center: { lat: 0, lon: 0.01 },
      metersPerPx: expect.closeTo(2226.4 / 400),
    });
  });
});
