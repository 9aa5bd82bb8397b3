import type { Feature } from '@/contract/features';
import { buildMainGeometry } from '@/test/builders/geometryBuilders';
import {
  buildFeature,
  buildLayerData,
  buildPosition,
  TEST_ORIGIN,
} from '@/test/builders/layerBuilders';

import { MAX_HIT_COUNT, pickAtPosition } from './pickAtPosition';

function buildMain(objectId: number, eastM: number): Feature {
  return buildFeature({ objectId, geometry: buildMainGeometry(eastM) });
}

function pickObjectIds(features: Feature[], metersPerPx = 0.1) {
  const result = pickAtPosition([buildLayerData({ features })], TEST_ORIGIN, metersPerPx);
  return result.status === 'picked'
    ? result.hits.map((hit) => hit.feature.objectId)
    : result.status;
}

describe('pickAtPosition', () => {
  it('offers every line under the finger, nearest first', () => {
    expect(pickObjectIds([buildMain(1, 2.3), buildMain(2, -0.5), buildMain(3, 2.5)])).toEqual([
      2, 1,
    ]);
  });

  it('reaches further on the ground when the map is zoomed out', () => {
    expect(pickObjectIds([buildMain(1, 20)], 1)).toEqual([1]);
  });

  it('lists a pipe before the easement around it', () => {
    const ring = [
      buildPosition(-30, -30),
      buildPosition(30, -30),
      buildPosition(0, 30),
      buildPosition(-30, -30),
    ];
    const easement = buildFeature({
      objectId: 1,
      geometry: { type: 'Polygon', coordinates: [ring] },
    });

    expect(pickObjectIds([easement, buildMain(2, 1)])).toEqual([2, 1]);
  });

  it('ignores the features that a fully transparent layer keeps', () => {
    const layers = [buildLayerData({ features: [buildMain(1, 0)], state: { status: 'hidden' } })];

    expect(pickAtPosition(layers, TEST_ORIGIN, 0.1)).toEqual({ status: 'picked', hits: [] });
  });

  it('refuses instead of listing only some of the features', () => {
    const features = Array.from({ length: MAX_HIT_COUNT + 1 }, (_, index) => buildMain(index, 0));

    expect(pickObjectIds(features)).toBe('tooMany');
  });
});
