import type { Feature } from '@/contract/features';
import type { Position } from '@/contract/geometry';
import type { MapSymbol } from '@/contract/renderer';
import { buildLineFeature } from '@/test/builders/geometryBuilders';
import {
  buildFeature,
  buildPosition,
  buildSimpleRenderer,
  TEST_ORIGIN,
} from '@/test/builders/layerBuilders';

import { createLoadArea } from './loadArea';
import { MAX_OVERLAY_COUNT, selectOverlays } from './selectOverlays';

/** It reaches 150 m from the origin in each direction. */
const AREA = createLoadArea(
  { center: TEST_ORIGIN, metersPerPx: 0.5 },
  { widthPx: 400, heightPx: 400 },
);

function buildPoint(eastM: number, northM: number): Feature {
  return buildFeature({ geometry: { type: 'Point', coordinates: buildPosition(eastM, northM) } });
}

function buildRing(radiusM: number): Position[] {
  const start = buildPosition(radiusM, 0);
  return [
    start,
    buildPosition(0, radiusM),
    buildPosition(-radiusM, 0),
    buildPosition(0, -radiusM),
    start,
  ];
}

function selectLayerOverlays(feature: Feature, symbol: Partial<MapSymbol> = {}) {
  return selectOverlays([[feature]], [buildSimpleRenderer(symbol)], AREA).overlaysByLayer[0];
}

function buildPointRow(pointCount: number): Feature[] {
  return Array.from({ length: pointCount }, (_, index) => buildPoint(100 - index / 10, 0));
}

describe('selectOverlays', () => {
  it('culls a feature outside the area without reporting a cap', () => {
    const selection = selectOverlays([[buildPoint(500, 0)]], [buildSimpleRenderer()], AREA);

    expect(selection).toEqual({ overlaysByLayer: [[]], isCapped: false });
  });

  it('keeps the part of a main that crosses the area without a vertex in it', () => {
    const overlays = selectLayerOverlays(
      buildLineFeature(1, buildPosition(0, -5000), buildPosition(0, 5000)),
    );

    const lon = expect.closeTo(TEST_ORIGIN.lon, 9);
    expect(overlays).toMatchObject([
      {
        path: [
          [lon, AREA.extent.ymin],
          [lon, AREA.extent.ymax],
        ],
      },
    ]);
  });

  it.each([
    [0.2, 2],
    [0.3, 3],
  ])('draws a bend of %d m at 0.5 m/px with %d vertices', (bendM, vertexCount) => {
    const line = buildLineFeature(
      1,
      buildPosition(0, -50),
      buildPosition(bendM, 0),
      buildPosition(0, 50),
    );

    expect(selectLayerOverlays(line)).toHaveProperty('0.path.length', vertexCount);
  });

  it('keeps a hole that is smaller than a pixel', () => {
    const rings = [buildRing(50), buildRing(0.05)];

    const overlays = selectLayerOverlays(
      buildFeature({ geometry: { type: 'Polygon', coordinates: rings } }),
    );

    expect(overlays).toMatchObject([{ kind: 'fill', rings }]);
  });

  it('draws an outline-only polygon as a line in the outline colour', () => {
    const polygon = buildFeature({ geometry: { type: 'Polygon', coordinates: [buildRing(50)] } });

    const overlays = selectLayerOverlays(polygon, {
      color: [0, 0, 0, 0],
      outlineColor: [200, 0, 90, 255],
      outlineWidthPx: 2,
    });

    expect(overlays).toMatchObject([
      { kind: 'line', symbol: { color: [200, 0, 90, 255], sizePx: 2 } },
    ]);
  });

  it('leaves room for a main inside an easement of 50,000 vertices', () => {
    const jaggedEdge = Array.from({ length: 50_000 }, (_, index) =>
      buildPosition(index - 25_000, 5000 + 50 * Math.sin(index * index)),
    );
    const ring = [...jaggedEdge, buildPosition(0, -5000), jaggedEdge[0]];
    const easement = buildFeature({ geometry: { type: 'Polygon', coordinates: [ring] } });

    const selection = selectOverlays([[easement, buildFeature()]], [buildSimpleRenderer()], AREA);

    expect(selection.overlaysByLayer[0].map(({ kind }) => kind)).toEqual(['fill', 'line']);
  });

  it('reports no cap when the overlays just fit', () => {
    const selection = selectOverlays(
      [buildPointRow(MAX_OVERLAY_COUNT)],
      [buildSimpleRenderer()],
      AREA,
    );

    expect(selection.isCapped).toBe(false);
  });

  it('leaves out the furthest feature, whichever layer comes last, and reports it', () => {
    const featuresByLayer = [buildPointRow(MAX_OVERLAY_COUNT), [buildPoint(0, 0)]];
    const renderers = [buildSimpleRenderer(), buildSimpleRenderer()];

    const { overlaysByLayer, isCapped } = selectOverlays(featuresByLayer, renderers, AREA);

    expect(overlaysByLayer.map((overlays) => overlays.length)).toEqual([MAX_OVERLAY_COUNT - 1, 1]);
    expect(isCapped).toBe(true);
  });
});
