import type { WebGLRenderer } from 'three';

import { ZERO_NUDGE, type Nudge } from '@/domain/positioning/nudge';
import type { Pose } from '@/domain/positioning/pose';
import { settingsSchema } from '@/domain/settings/settings';
import { formatLabelDepth } from '@/lib/depth/formatLabelDepth';
import { createFormatter } from '@/lib/format/formatter';
import { createArCameraReader } from '@/scene/cameras/arCamera';
import type { LabelInputs } from '@/scene/labels/labelTracker';
import { MapScene, type SceneConditions, type SceneContent } from '@/scene/MapScene';
import type { SceneStyleName } from '@/scene/sceneStyles';

import { buildPose } from '../builders/positioningBuilders';
import {
  createFakeGlContext,
  createFakeRenderer,
  type FakeGlContext,
} from '../fakes/fakeGlContext';

export const VIEW_SIZE = { widthPx: 390, heightPx: 844 };
export const DEFAULT_SETTINGS = settingsSchema.parse({});
export const DEFAULT_CONDITIONS: SceneConditions = {
  isTraceVisible: true,
  isBandVisible: true,
  positionUncertaintyM: 5,
  headingUncertaintyRatio: 0.3,
  groundElevationM: null,
};

export interface SceneFixture {
  scene: MapScene;
  context: FakeGlContext;
  renderer: WebGLRenderer;
  moveCamera(pose?: Pose, nudge?: Nudge): void;
  /** Returns what the frame sent to the GL context. */
  drawFrame(pose?: Pose, nudge?: Nudge): FakeGlContext['counters'];
}

/** A scene with three's renderer on a fake context. The default pose faces north, 20° down. */
export function createSceneFixture(
  content: SceneContent,
  styleName: SceneStyleName = 'ar',
): SceneFixture {
  const scene = new MapScene(styleName);
  const context = createFakeGlContext(VIEW_SIZE.widthPx, VIEW_SIZE.heightPx);
  const renderer = createFakeRenderer(context);
  scene.setContent(content);
  if (styleName === 'ar') scene.setConditions(DEFAULT_CONDITIONS);

  function moveCamera(pose = buildPose(), nudge = ZERO_NUDGE) {
    scene.setCamera(createArCameraReader(nudge, DEFAULT_SETTINGS)(pose, VIEW_SIZE), VIEW_SIZE);
  }

  function drawFrame(pose?: Pose, nudge?: Nudge) {
    Object.assign(context.counters, { drawCallCount: 0, uploadedByteCount: 0 });
    moveCamera(pose, nudge);
    scene.draw(renderer);
    return { ...context.counters };
  }

  return { scene, context, renderer, moveCamera, drawFrame };
}

export function buildLabelInputs(overrides: Partial<LabelInputs> = {}): LabelInputs {
  const formatter = createFormatter('metric', 'en-GB');
  return {
    layers: [],
    areLabelsVisible: true,
    insets: { left: 6, top: 120, right: 6, bottom: 140 },
    fontScale: 1,
    getGroundPoint: () => null,
    formatDepthAt: (asset, point) => formatLabelDepth(asset, point, null, formatter),
    ...overrides,
  };
}
