import fc from 'fast-check';

import type { Feature } from '@/contract/features';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { MapLayer } from '@/domain/layers/mapLayer';
import type { ScreenPoint } from '@/domain/viewport/screenGeometry';
import { buildLineFeature, buildSquareRing } from '@/test/builders/geometryBuilders';
import {
  buildFeature,
  buildLayerData,
  buildMapLayer,
  buildPosition,
  TEST_ORIGIN,
} from '@/test/builders/layerBuilders';
import { buildPose } from '@/test/builders/positioningBuilders';
import { projectThroughPinhole } from '@/test/support/projectThroughPinhole';
import { createSceneFixture, DEFAULT_CONDITIONS, VIEW_SIZE } from '@/test/support/sceneFixture';

import { createOrbitCamera } from '../cameras/orbitCamera';
import { projectGroundPosition } from '../cameras/projectGroundPosition';

function buildCrossingPipe(objectId: number, northM: number, z = -2) {
  return buildLineFeature(objectId, buildPosition(-300, northM, z), buildPosition(300, northM, z));
}

function createPicker(features: Feature[], settings: Partial<MapLayer> = {}) {
  const layer = buildMapLayer({ zMode: 'relative', ...settings });
  const fixture = createSceneFixture({ layers: [buildLayerData({ layer, features })] });
  fixture.moveCamera();
  const pickIds = (point: ScreenPoint) =>
    fixture.scene.pickFeatures(point).map(({ feature }) => feature.objectId);
  return { ...fixture, pickIds };
}

it.each([
  ['tube', -2],
  ['trace', 0],
])('picks a pipe by its %s', (_part, heightM) => {
  const { pickIds } = createPicker([buildCrossingPipe(7, 6)]);

  expect(pickIds(projectThroughPinhole([0, 6, heightM]))).toEqual([7]);
});

it.each([
  [22, [7]],
  [27, []],
])('picks within a finger of a trace: %p px gives %p', (offsetPx, expectedIds) => {
  const { pickIds } = createPicker([buildCrossingPipe(7, 4)]);
  const { xPx, yPx } = projectThroughPinhole([0, 4, 0]);

  expect(pickIds({ xPx, yPx: yPx - offsetPx })).toEqual(expectedIds);
});

it('offers every feature under the tap, the nearest first', () => {
  const { pickIds } = createPicker([
    buildCrossingPipe(1, 9, -3),
    buildCrossingPipe(2, 3),
    buildCrossingPipe(3, 6, -1.5),
  ]);

  expect(pickIds(projectThroughPinhole([0, 3, 0]))).toEqual([2, 3, 1]);
});

it('ignores a line that is behind the user on the extension of the ray', () => {
  const { pickIds } = createPicker([buildCrossingPipe(1, -3, 3)]);

  expect(pickIds(projectThroughPinhole([0, 3, 0]))).toEqual([]);
});

it.each([{ visible: false }, { opacity: 0 }])('ignores a layer with %p', (settings) => {
  const { pickIds } = createPicker([buildCrossingPipe(1, 6)], settings);

  expect(pickIds(projectThroughPinhole([0, 6, 0]))).toEqual([]);
});

it.each([
  [80, [1]],
  [110, []],
])('picks only within the 84 m range of an orbit: %p m gives %p', (northM, expectedIds) => {
  const { scene, pickIds } = createPicker([buildCrossingPipe(1, northM)]);
  const orbit = { headingDeg: 0, depressionDeg: 20 };
  const camera = createOrbitCamera({ center: TEST_ORIGIN, metersPerPx: 0.1 }, orbit, VIEW_SIZE);

  scene.setCamera(camera, VIEW_SIZE);

  const point = projectGroundPosition(camera, VIEW_SIZE, translatePosition(TEST_ORIGIN, 0, northM));
  expect(pickIds(point!)).toEqual(expectedIds);
});

it('picks an elevation at its true height once the ground is known', () => {
  const { scene, pickIds } = createPicker([buildCrossingPipe(1, 8, 336)], { zMode: 'elevation' });

  scene.setConditions({ ...DEFAULT_CONDITIONS, groundElevationM: 340 });

  expect(pickIds(projectThroughPinhole([0, 8, -4]))).toEqual([1]);
});

it('picks a short, deep tunnel far beyond the ground that the tap meets', () => {
  const tunnel = buildLineFeature(1, buildPosition(-1, 120, -50), buildPosition(1, 120, -50));
  const { pickIds } = createPicker([tunnel]);

  expect(pickIds(projectThroughPinhole([0, 120, -50]))).toEqual([1]);
});

it('picks a point by its pin', () => {
  const geometry = { type: 'Point' as const, coordinates: buildPosition(1, 12) };
  const { pickIds } = createPicker([buildFeature({ geometry })]);
  const { xPx, yPx } = projectThroughPinhole([1, 12, 0]);

  expect(pickIds({ xPx, yPx: yPx - 40 })).toEqual([1]);
});

describe('a polygon', () => {
  const coordinates = [buildSquareRing(30), buildSquareRing(1, 0, 3)];
  const easement = buildFeature({ objectId: 5, geometry: { type: 'Polygon', coordinates } });

  it('follows the pipes that cross it', () => {
    const { pickIds } = createPicker([easement, buildCrossingPipe(1, 7)]);

    expect(pickIds(projectThroughPinhole([0, 7, 0]))).toEqual([1, 5]);
  });

  it('is not picked in its hole', () => {
    expect(createPicker([easement]).pickIds(projectThroughPinhole([0, 3, 0]))).toEqual([]);
  });
});

it('measures the tolerance in pixels under an orthographic camera', () => {
  const { scene } = createSceneFixture({ layers: [buildLayerData()] }, 'plan');
  const offset = { eastM: 0, northM: 0, upM: 100 };
  const lens = { type: 'orthographic', metersPerPx: 2 } as const;
  const orientation = { x: 0, y: 0, z: 0, w: 1 };

  scene.setCamera({ anchor: TEST_ORIGIN, offset, orientation, lens }, VIEW_SIZE);

  expect([219, 221].map((xPx) => scene.pickFeatures({ xPx, yPx: 422 }).length)).toEqual([1, 0]);
});

it('picks any visible part of a pipe, whichever way it runs and the user looks', () => {
  const angleDeg = fc.integer({ min: 0, max: 359 });
  const scenario = fc.record({
    headingDeg: angleDeg,
    courseDeg: angleDeg,
    distanceM: fc.integer({ min: 1, max: 190 }),
    depthM: fc.integer({ min: 1, max: 30 }),
    pitchErrorDeg: fc.integer({ min: 0, max: 30 }),
  });

  fc.assert(
    fc.property(scenario, ({ headingDeg, courseDeg, distanceM, depthM, pitchErrorDeg }) => {
      const [bearingRad, courseRad] = [headingDeg + 10, courseDeg].map(
        (angle) => (angle * Math.PI) / 180,
      );
      const [eastM, northM] = [distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad)];
      const ends = [-250, 250].map((alongM) =>
        buildPosition(
          eastM + alongM * Math.sin(courseRad),
          northM + alongM * Math.cos(courseRad),
          -depthM,
        ),
      );
      const pitchDeg = pitchErrorDeg - (Math.atan2(1.5 + depthM, distanceM) * 180) / Math.PI;
      const { moveCamera, pickIds } = createPicker([buildLineFeature(1, ...ends)]);
      moveCamera(buildPose({ headingDeg, pitchDeg }));

      const point = projectThroughPinhole([eastM, northM, -depthM], { headingDeg, pitchDeg });
      expect(pickIds(point)).toEqual([1]);
    }),
    { seed: 1 },
  );
});
