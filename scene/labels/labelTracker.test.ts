import { createSyntheticFeatures, SYNTHETIC_LAYER } from '@/bench/syntheticFeatures';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LayerData } from '@/domain/layers/layerData';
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
import { buildLabelInputs, createSceneFixture } from '@/test/support/sceneFixture';

import { createLabelTracker, type LabelInputs } from './labelTracker';

/** Runs north, 0.5 m east of the user, and gets 0.1 m deeper in each metre. */
const SLOPING_MAIN = buildLayerData({
  layer: buildMapLayer({ zMode: 'relative' }),
  features: [buildLineFeature(1, buildPosition(0.5, 0, -1), buildPosition(0.5, 40, -5))],
});

function startTracker(layers: LayerData[], overrides: Partial<LabelInputs> = {}) {
  const { scene, moveCamera } = createSceneFixture({ layers: [] });
  const tracker = createLabelTracker();
  const inputs = buildLabelInputs({ layers, ...overrides });
  let nowMs = 0;

  function runFrame(pose = buildPose(), elapsedMs = 250) {
    moveCamera(pose);
    tracker.updateLabels(scene.visible ? scene.camera : null, inputs, (nowMs += elapsedMs));
    return tracker.store.getState();
  }

  return { runFrame, inputs };
}

/** Returns the visible boxes of each frame of a walk with a full turn, on a congested site. */
function recordCongestedWalk(fontScale: number) {
  const features = createSyntheticFeatures(80, 1, { center: TEST_ORIGIN, radiusM: 20 });
  const { runFrame } = startTracker([buildLayerData({ layer: SYNTHETIC_LAYER, features })], {
    fontScale,
  });
  return Array.from({ length: 360 }, (_, headingDeg) => {
    const pose = buildPose({ ...translatePosition(TEST_ORIGIN, 0, headingDeg / 40), headingDeg });
    return runFrame(pose, 16).labels.flatMap(({ box }) =>
      box.isVisible ? [{ ...box.bounds }] : [],
    );
  });
}

describe('labels', () => {
  it('stands a label on the trace', () => {
    const [{ anchor, box }] = startTracker([SLOPING_MAIN]).runFrame().labels;

    const { xPx, yPx } = projectThroughPinhole([0.5, anchor.position.y, 0]);
    expect(box.anchorPoint).toEqual({ xPx: expect.closeTo(xPx), yPx: expect.closeTo(yPx) });
  });

  it('gives the depth under the label, not under the user', () => {
    const [{ anchor, depthText }] = startTracker([SLOPING_MAIN]).runFrame().labels;

    expect(depthText).toContain(`${(1 + anchor.position.y / 10).toFixed(1)} m`);
  });

  it('moves a label without publishing a new one', () => {
    const { runFrame } = startTracker([SLOPING_MAIN]);
    const { labels } = runFrame();
    const firstXPx = labels[0].box.anchorPoint.xPx;

    expect(runFrame(buildPose({ headingDeg: 5 })).labels).toBe(labels);
    expect(labels[0].box.anchorPoint.xPx).toBeLessThan(firstXPx - 40);
  });

  it('never overlaps two labels', () => {
    const pairs = recordCongestedWalk(1).flatMap((boxes) =>
      boxes.flatMap((box, index) => boxes.slice(0, index).map((other) => [box, other])),
    );

    const gapsPx = pairs.map(([box, other]) =>
      Math.max(
        box.left - other.right,
        other.left - box.right,
        box.top - other.bottom,
        other.top - box.bottom,
      ),
    );
    expect(pairs.length).toBeGreaterThan(100);
    expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(0);
  });

  it.each([1, 2])('never covers the controls at font scale %p', (fontScale) => {
    const boxes = recordCongestedWalk(fontScale).flat();

    expect(boxes.length).toBeGreaterThan(100);
    expect(
      boxes.filter(
        (box) => box.left < 6 || box.right > 384.001 || box.top < 120 || box.bottom > 704,
      ),
    ).toEqual([]);
  });

  it('shows none when they are switched off', () => {
    expect(startTracker([SLOPING_MAIN], { areLabelsVisible: false }).runFrame().labels).toEqual([]);
  });

  it('removes them in the frame in which the pose is lost', () => {
    const { runFrame } = startTracker([SLOPING_MAIN]);
    runFrame();

    expect(runFrame({ ...buildPose(), hasPosition: false }, 16).labels).toEqual([]);
  });

  it('removes the label of a layer that is hidden', () => {
    const { runFrame, inputs } = startTracker([SLOPING_MAIN]);
    runFrame();

    inputs.layers = [{ ...SLOPING_MAIN, layer: buildMapLayer({ visible: false }) }];

    expect(runFrame().labels).toEqual([]);
  });
});

describe('the arrow to the nearest asset', () => {
  const eastPipe = buildLineFeature(4, buildPosition(60, -1), buildPosition(60, 1));
  const layers = [buildLayerData({ features: [eastPipe] })];

  it.each([
    ['right', 0, 91],
    ['left', 180, 269],
    ['down', 270, 180],
  ])('points %s at heading %p to a pipe in the east', (_direction, headingDeg, arrowAngleDeg) => {
    const state = startTracker(layers).runFrame(buildPose({ headingDeg, pitchDeg: 0 }));

    expect(state).toMatchObject({ offscreenAsset: { feature: eastPipe }, arrowAngleDeg });
  });

  it('points to a pipe rather than to the distant edge of the parcel around the user', () => {
    const geometry = { type: 'Polygon' as const, coordinates: [buildSquareRing(150)] };
    const features = [buildFeature({ geometry }), eastPipe];

    const state = startTracker([buildLayerData({ features })]).runFrame(
      buildPose({ pitchDeg: 60 }),
    );

    expect(state.offscreenAsset?.feature).toBe(eastPipe);
  });

  it('is absent while the asset is in view', () => {
    expect(startTracker(layers).runFrame(buildPose({ headingDeg: 90 })).offscreenAsset).toBeNull();
  });
});
