import { createSyntheticFeatures, createSyntheticLayers } from '@/bench/syntheticFeatures';
import { createDemoFeatures, DEMO_WEB_MAP } from '@/domain/demo/demoMap';
import { applyLayerOverrides, type MapLayer } from '@/domain/layers/mapLayer';
import { ZERO_NUDGE } from '@/domain/positioning/nudge';
import { buildLineFeature } from '@/test/builders/geometryBuilders';
import {
  buildFeature,
  buildLayerData,
  buildMapLayer,
  buildPosition,
  buildSimpleRenderer,
  TEST_ORIGIN,
} from '@/test/builders/layerBuilders';
import { buildPose } from '@/test/builders/positioningBuilders';
import { describeDrawnFrame } from '@/test/fakes/describeDrawnFrame';
import { createFakeGlContext, createFakeRenderer } from '@/test/fakes/fakeGlContext';
import { computeGeodesicEnd } from '@/test/support/geodesics';
import { projectThroughPinhole } from '@/test/support/projectThroughPinhole';
import { createSceneFixture, DEFAULT_CONDITIONS } from '@/test/support/sceneFixture';

/** Lines, polygons, shape markers and picture markers. */
const DEMO_LAYERS = DEMO_WEB_MAP.layers.map((layer) =>
  buildLayerData({
    layer: applyLayerOverrides(layer, {}, 1),
    features: createDemoFeatures(layer.id, TEST_ORIGIN),
  }),
);

function createDrawnFixture(layers = [buildLayerData()]) {
  const fixture = createSceneFixture({ layers });
  return { ...fixture, layerData: layers[0], firstFrame: fixture.drawFrame() };
}

describe('placement', () => {
  it('projects a map position where a pinhole camera sees it', () => {
    const { scene, drawFrame } = createDrawnFixture();

    drawFrame(buildPose({ headingDeg: 80, pitchDeg: -10 }));

    const point = describeDrawnFrame(scene)?.projectToScreen(
      computeGeodesicEnd(TEST_ORIGIN, 90, 10),
      -2,
    );
    const { xPx, yPx } = projectThroughPinhole([10, 0, -2], { headingDeg: 80, pitchDeg: -10 });
    expect(point).toEqual({ xPx: expect.closeTo(xPx, 2), yPx: expect.closeTo(yPx, 2) });
  });

  it('keeps true north straight ahead 490 m east of the origin', () => {
    const { scene, drawFrame } = createDrawnFixture();
    const user = computeGeodesicEnd(TEST_ORIGIN, 90, 490);

    drawFrame(buildPose(user));

    // At 200 m, 0.005 px is 1.5 mm. Ignoring the convergence of the meridians gives 0.06 px.
    const point = describeDrawnFrame(scene)?.projectToScreen(computeGeodesicEnd(user, 0, 200));
    expect(point?.xPx).toBeCloseTo(195, 2);
  });

  it('moves the origin to a user who has travelled 80 km', () => {
    const { scene, drawFrame } = createDrawnFixture();

    const { uploadedByteCount } = drawFrame(buildPose(computeGeodesicEnd(TEST_ORIGIN, 45, 80_000)));

    expect(scene.camera.position.length()).toBeCloseTo(1.5, 6);
    expect(uploadedByteCount).toBeGreaterThan(0);
  });

  it.each(['hasPosition', 'hasOrientation'])('draws nothing when %s is false', (property) => {
    const { drawFrame } = createDrawnFixture();

    expect(drawFrame({ ...buildPose(), [property]: false }).drawCallCount).toBe(0);
  });
});

describe('updates', () => {
  it('uses as many draw calls for 2,000 features as for one', () => {
    const features = createSyntheticFeatures(2000, 1);

    const { firstFrame } = createDrawnFixture([buildLayerData({ features })]);

    expect(firstFrame.drawCallCount).toBe(createDrawnFixture().firstFrame.drawCallCount);
  });

  it('uploads nothing for opacity, depth offset, selection, accuracy, ground or nudge', () => {
    const { scene, drawFrame, layerData } = createDrawnFixture();
    const layer = { ...layerData.layer, opacity: 0.3, depthOffsetM: 2, recordAccuracyM: 1 };

    scene.setContent({
      layers: [{ ...layerData, layer }],
      selection: { layer, feature: buildFeature() },
    });
    scene.setConditions({ ...DEFAULT_CONDITIONS, positionUncertaintyM: 1, groundElevationM: 340 });

    expect(drawFrame(buildPose(), { ...ZERO_NUDGE, dEastM: 20 }).uploadedByteCount).toBe(0);
  });

  it('rebuilds a layer when its depth settings change', () => {
    const { scene, drawFrame, layerData } = createDrawnFixture();

    scene.setContent({ layers: [{ ...layerData, layer: { ...layerData.layer, zUnit: 'ft' } }] });

    expect(drawFrame().uploadedByteCount).toBeGreaterThan(0);
  });

  it('keeps the selection on its feature when a refresh reorders the layer', () => {
    const { scene, drawFrame, layerData } = createDrawnFixture();
    const selection = { layer: layerData.layer, feature: layerData.features[0] };
    const features = [buildFeature({ objectId: 9 }), buildFeature({ objectId: 1 })];

    scene.setContent({ layers: [{ ...layerData, features }], selection });
    drawFrame();

    expect(describeDrawnFrame(scene)?.layers[0].selectedObjectId).toBe(1);
  });

  it('stops drawing a layer that is removed', () => {
    const { scene, drawFrame } = createDrawnFixture();

    scene.setContent({ layers: [] });
    drawFrame();

    expect(describeDrawnFrame(scene)?.layers).toEqual([]);
  });

  it('draws only the tubes when traces and bands are switched off', () => {
    const { scene, drawFrame } = createDrawnFixture();

    scene.setConditions({ ...DEFAULT_CONDITIONS, isTraceVisible: false, isBandVisible: false });

    expect(drawFrame().drawCallCount).toBe(2);
    expect(describeDrawnFrame(scene)?.layers[0].passNames).toEqual(['tube', 'translucentTube']);
  });

  it.each([
    [0.001, false],
    [0.1, true],
  ])('after a turn of %p°, needsDraw is %p', (headingDeg, needsDraw) => {
    const { scene, moveCamera } = createDrawnFixture();

    moveCamera(buildPose({ headingDeg }));

    expect(scene.needsDraw).toBe(needsDraw);
  });
});

describe('the pass for translucent tubes', () => {
  function countTubeDrawCalls(overrides: Partial<MapLayer>, endZ?: number): number {
    const layer = buildMapLayer({ zMode: 'relative', ...overrides });
    const features = [buildLineFeature(1, buildPosition(0, 0, -1), buildPosition(0, 9, endZ))];
    const { scene, drawFrame } = createSceneFixture({
      layers: [buildLayerData({ layer, features })],
    });
    scene.setConditions({ ...DEFAULT_CONDITIONS, isTraceVisible: false, isBandVisible: false });
    return drawFrame().drawCallCount;
  }

  it('uploads nothing when a lower opacity adds it', () => {
    const { scene, drawFrame, layerData } = createDrawnFixture(createSyntheticLayers(1, 1));

    scene.setContent({ layers: [{ ...layerData, layer: { ...layerData.layer, opacity: 0.3 } }] });

    expect(drawFrame().uploadedByteCount).toBe(0);
  });

  it('is skipped for an opaque layer with recorded depths', () => {
    expect(countTubeDrawCalls({}, -2)).toBe(1);
  });

  it.each<[string, Partial<MapLayer>, number | undefined]>([
    ['a vertex without z', {}, undefined],
    ['a vertex with a z of 0', {}, 0],
    ['an elevation', { zMode: null }, 340],
    ['a layer at 30% opacity', { opacity: 0.3 }, -2],
    ['a dashed symbol', { renderer: buildSimpleRenderer({ dashStyle: 'dash' }) }, -2],
    ['a translucent symbol', { renderer: buildSimpleRenderer({ color: [255, 0, 0, 100] }) }, -2],
  ])('is drawn for %s', (_condition, overrides, endZ) => {
    expect(countTubeDrawCalls(overrides, endZ)).toBe(2);
  });
});

describe('GL resources', () => {
  const annotations = [{ points: [TEST_ORIGIN], style: 'marker' as const }];

  describe.each(['ar', 'plan', 'belowGround'] as const)('in the %s style', (styleName) => {
    const content = { layers: DEMO_LAYERS, annotations };

    it('draws with the calls that expo-gl implements', () => {
      const { drawFrame } = createSceneFixture(content, styleName);

      expect(drawFrame().drawCallCount).toBeGreaterThan(DEMO_LAYERS.length);
    });

    it('deletes what it created', () => {
      const { scene, context, drawFrame } = createSceneFixture(content, styleName);
      const rendererResources = new Set(context.liveResources);
      drawFrame();

      scene.releaseGlResources();

      expect(context.liveResources).toEqual(rendererResources);
    });
  });

  it('is tested on a context that lacks what expo-gl leaves unimplemented', () => {
    expect(createFakeGlContext(1, 1).gl.renderbufferStorageMultisample).toBeUndefined();
  });

  it('holds no more resources after 20 refreshes', () => {
    const { scene, context, drawFrame } = createDrawnFixture(DEMO_LAYERS);
    const resourceCount = context.liveResources.size;

    for (let refreshIndex = 0; refreshIndex < 20; refreshIndex++) {
      scene.setContent({
        layers: DEMO_LAYERS.map((data) => ({ ...data, features: [...data.features] })),
      });
      drawFrame();
    }

    expect(context.liveResources.size).toBe(resourceCount);
  });

  it('draws the same frame on a new context', () => {
    const { scene, firstFrame } = createDrawnFixture(DEMO_LAYERS);
    const newContext = createFakeGlContext(390, 844);

    scene.releaseGlResources();
    scene.draw(createFakeRenderer(newContext));

    expect(newContext.counters).toEqual(firstFrame);
  });
});
