import { createSyntheticFeatures, SYNTHETIC_LAYER } from '@/bench/syntheticFeatures';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LayerData } from '@/domain/layers/layerData';
import type { MapLayer } from '@/domain/layers/mapLayer';
import type { Rectangle } from '@/domain/viewport/screenGeometry';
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
import {
  buildLabelInputs,
  createSceneFixture,
  DEFAULT_SETTINGS,
} from '@/test/support/sceneFixture';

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

describe('label placement', () => {
  /** A layer with one pipe that runs north past the user. */
  function buildMainLayer(
    name: string,
    eastM: number,
    z: number,
    zMode: MapLayer['zMode'] = 'relative',
  ) {
    return buildLayerData({
      layer: buildMapLayer({ id: name, name, zMode }),
      features: [buildLineFeature(1, buildPosition(eastM, -40, z), buildPosition(eastM, 200, z))],
    });
  }

  function findLabel(layers: LayerData[], title: string, overrides?: Partial<LabelInputs>) {
    return startTracker(layers, overrides)
      .runFrame()
      .labels.find((label) => label.title === title);
  }

  const water = buildMainLayer('Water', 0.5, -0.5);
  const street = [-2.4, -1.2, 0.1, 1.3, 2.6].map((eastM, index) =>
    buildMainLayer(`Main ${index}`, eastM, -0.3),
  );
  const eyeHeightM = DEFAULT_SETTINGS.cameraHeightM;

  it("moves a dot off another asset's tube", () => {
    // As far below the ground as the eye is above it, a tube lines up with ground at half its distance.
    const tubeNorthM = 2 * findLabel([water], 'Water')!.anchor.position.y;
    const ends = [-9, 9].map((eastM) => buildPosition(eastM, tubeNorthM, -eyeHeightM));
    const gas = { ...buildMainLayer('Gas', 0, 0), features: [buildLineFeature(1, ...ends)] };

    const { anchorPoint } = findLabel([water, gas], 'Water')!.box;

    const tubeYPx = projectThroughPinhole([0, tubeNorthM, -eyeHeightM]).yPx;
    expect(Math.abs(anchorPoint.yPx - tubeYPx)).toBeGreaterThan(15);
  });

  it('omits the label of a trace that lies wholly on a tube from behind the user', () => {
    expect(findLabel([water, buildMainLayer('Gas', 1, -eyeHeightM)], 'Water')).toBeUndefined();
  });

  it("places a tube with elevations by the receiver's ground", () => {
    const gas = buildMainLayer('Gas', 2, 340 - 3 * eyeHeightM, 'elevation');
    const getGroundPoint = () => ({ ...TEST_ORIGIN, elevationM: 340 });

    expect(findLabel([water, gas], 'Water', { getGroundPoint })).toBeUndefined();
  });

  describe('beside the tube of another layer', () => {
    const main = buildMainLayer('Water', 0.3, -1.5);
    const gas = buildMainLayer('Gas', 1, -1);

    function isAcrossGasAxis({ left, top, right, bottom }: Rectangle): boolean {
      return Array.from({ length: 400 }, (_, index) =>
        projectThroughPinhole([1, 1 + index / 10, -1]),
      ).some(({ xPx, yPx }) => xPx > left && xPx < right && yPx > top && yPx < bottom);
    }

    it('keeps a box off the tube', () => {
      const coverings = [[main], [main, gas]].map((layers) =>
        isAcrossGasAxis(findLabel(layers, 'Water')!.box.bounds),
      );

      expect(coverings).toEqual([true, false]);
    });

    it('keeps a box off a tube of its own layer at another depth', () => {
      const shallowMain = buildMainLayer('Water', 0.3, -0.5);
      const layer = {
        ...main,
        features: [...shallowMain.features, { ...gas.features[0], objectId: 2 }],
      };

      expect(isAcrossGasAxis(findLabel([layer], 'Water')!.box.bounds)).toBe(false);
    });

    it('leaves out the depth of a box that can only lie across the tube', () => {
      const { labels } = startTracker([main, gas, buildMainLayer('Power', -0.3, -1)], {
        fontScale: 2,
      }).runFrame();

      expect(labels[0]).toMatchObject({ title: 'Water', depthText: null });
    });

    it('hangs a box under its dot when the tube is in the way above', () => {
      const water = buildMainLayer('Water', -1.2, -1.5);
      const power = buildMainLayer('Power', -2.8, -1);

      const { box, depthText } = findLabel([water, power], 'Water')!;

      expect(box.bounds.top).toBeGreaterThan(box.anchorPoint.yPx);
      expect(depthText).toContain('1.5 m');
    });

    it('finds the shallowest of a bundle by its elevation', () => {
      const features = [
        [0.3, 98],
        [1, 99.4],
      ].map(([eastM, z], index) =>
        buildLineFeature(index, buildPosition(eastM, 0, z), buildPosition(eastM, 40, z)),
      );
      const layer = buildLayerData({ layer: buildMapLayer({ zMode: 'absolute' }), features });
      const getGroundPoint = () => ({ ...TEST_ORIGIN, elevationM: 100, vAccM: 0.03 });

      const { labels } = startTracker([layer], { getGroundPoint }).runFrame();

      expect(labels[0].feature).toBe(features[1]);
    });

    it('labels the shallowest of a bundle, although another member is nearer', () => {
      const shallowMain = { ...gas.features[0], objectId: 2 };
      const layer = { ...main, features: [...main.features, shallowMain] };

      expect(findLabel([layer], 'Water')!.feature).toBe(shallowMain);
    });

    it('moves a box off the tube when its layer loads', () => {
      const { runFrame, inputs } = startTracker([main]);
      runFrame();

      inputs.layers = [main, gas];

      expect(isAcrossGasAxis(runFrame().labels[0].box.bounds)).toBe(false);
    });

    it('keeps the placement while the phone turns 3° to each side', () => {
      const { runFrame } = startTracker([main, gas]);

      const placements = Array.from({ length: 40 }, (_, index) => {
        const [{ anchor, box }] = runFrame(buildPose({ headingDeg: 3 * Math.sin(index) })).labels;
        return `${anchor.position.y} ${box.side}`;
      });

      expect(new Set(placements).size).toBe(1);
    });
  });

  it('keeps a box off a manhole', () => {
    const coordinates = buildPosition(0.8, 3.7);
    const manholes = buildLayerData({
      layer: buildMapLayer({ id: 'manholes', name: 'Manholes', geometryType: 'point' }),
      features: [buildFeature({ geometry: { type: 'Point', coordinates } })],
    });
    const { xPx, yPx } = projectThroughPinhole([0.8, 3.7, 0]);

    const coverings = [[water], [water, manholes]].map((layers) => {
      const { left, top, right, bottom } = findLabel(layers, 'Water')!.box.bounds;
      return xPx > left && xPx < right && yPx > top && yPx < bottom;
    });

    expect(coverings).toEqual([true, false]);
  });

  it('shows four labels on a phone', () => {
    expect(startTracker(street).runFrame().labels).toHaveLength(4);
  });

  it('shows only the nearest labels when large text leaves little of the view', () => {
    const insets = { left: 6, top: 260, right: 6, bottom: 320 };

    const { labels } = startTracker(street, { fontScale: 2, insets }).runFrame();

    expect(labels.map(({ title }) => title)).toEqual(['Main 2', 'Main 1']);
  });

  it('fits a long depth at 200% text within the view', () => {
    const formatDepthAt = () => 'est. 12.5 ft deep to centre';

    expect(findLabel([water], 'Water', { fontScale: 2, formatDepthAt })?.box.widthPx).toBe(378);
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
