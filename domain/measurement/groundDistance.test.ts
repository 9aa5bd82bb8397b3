import { translatePosition } from '@/domain/geodesy/groundOffsets';
import {
  buildMainGeometry,
  buildPointGeometry,
  buildSquareRing,
} from '@/test/builders/geometryBuilders';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildLayerOf, buildViewpoint } from '@/test/builders/measurementBuilders';

import { createProjectedPoint, measureGroundDistance, snapToAsset } from './groundDistance';
import type { Viewpoint } from './viewpoint';

const CAMERA_HEIGHT_M = 1.5;
const layers = [
  buildLayerOf([{ type: 'Polygon', coordinates: [buildSquareRing(6)] }], {
    name: 'Easements',
    geometryType: 'polygon',
  }),
  buildLayerOf([buildMainGeometry(1), buildMainGeometry(-2)], { name: 'Mains' }),
  buildLayerOf([buildPointGeometry(1, 4)], { name: 'Valves', geometryType: 'point' }),
];

function buildTarget(eastM: number, northM: number) {
  return { ...translatePosition(TEST_ORIGIN, eastM, northM), distanceM: Math.hypot(eastM, northM) };
}

/** Measures from 3 m west of the user to 3 m east. */
function measureAcrossUser(viewpoint: Partial<Viewpoint>) {
  return measureGroundDistance(
    [-3, 3].map((eastM) =>
      createProjectedPoint(buildTarget(eastM, 0), buildViewpoint(viewpoint), CAMERA_HEIGHT_M),
    ),
  );
}

it.each([
  ['a main', 1.1, 2, 'Mains'],
  ['a valve rather than the nearer main', 1.02, 4.15, 'Valves'],
  ['the edge of an area', 5.9, 0, 'Easements'],
  ['nothing in the middle of an area', 3, 2, undefined],
])('snaps to %s', (_description, eastM, northM, expectedLayerName) => {
  expect(snapToAsset(layers, buildTarget(eastM, northM), 'en-GB')?.asset.layerName).toBe(
    expectedLayerName,
  );
});

it('measures between snapped points with the accuracy of their records', () => {
  const points = [1.1, -2.1].map((eastM) => snapToAsset(layers, buildTarget(eastM, 2), 'en-GB')!);

  expect(measureGroundDistance(points)).toMatchObject({
    lengthM: expect.closeTo(3),
    accuracyM: expect.closeTo(0.85),
  });
});

describe('an unconfirmed datum', () => {
  function projectPoint(eastM: number, datumAllowanceM: number) {
    const viewpoint = buildViewpoint({ accuracyM: 0.03 + datumAllowanceM, datumAllowanceM });
    return createProjectedPoint(buildTarget(eastM, 2), viewpoint, CAMERA_HEIGHT_M);
  }

  it('cancels between two projected points', () => {
    const confirmed = measureGroundDistance([projectPoint(0, 0), projectPoint(3, 0)]);
    const unconfirmed = measureGroundDistance([projectPoint(0, 2), projectPoint(3, 2)]);

    expect(unconfirmed.accuracyM).toBeCloseTo(confirmed.accuracyM);
  });

  it('adds in full between a projected point and a snapped one', () => {
    const snappedPoint = snapToAsset(layers, buildTarget(1.1, 2), 'en-GB')!;

    const confirmed = measureGroundDistance([snappedPoint, projectPoint(3, 0)]);
    const unconfirmed = measureGroundDistance([snappedPoint, projectPoint(3, 2)]);

    expect(unconfirmed.accuracyM - confirmed.accuracyM).toBeCloseTo(2);
  });
});

it('adds up the segments of a path', () => {
  const targets = [buildTarget(0, 1), buildTarget(3, 1), buildTarget(3, 5)];

  const points = targets.map((target) =>
    createProjectedPoint(target, buildViewpoint(), CAMERA_HEIGHT_M),
  );

  expect(measureGroundDistance(points).lengthM).toBeCloseTo(7);
});

it('covers a 10% error in the camera height even with a perfect pose', () => {
  expect(measureAcrossUser({ accuracyM: 0, headingUncertaintyDeg: 0 }).accuracyM).toBeGreaterThan(
    0.6,
  );
});

it('includes the position accuracy at both ends', () => {
  expect(measureAcrossUser({ accuracyM: 5 }).accuracyM).toBeGreaterThan(5 * Math.SQRT2);
});

it('leaves the position accuracy out of the stationary accuracy', () => {
  expect(measureAcrossUser({ accuracyM: 5 }).stationaryAccuracyM).toBeCloseTo(0.65);
});
