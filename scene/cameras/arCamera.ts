import { applyNudge, computeNudgedCameraHeightM } from '@/domain/positioning/applyNudge';
import { computeFocalLengthPx, type LensSettings } from '@/domain/positioning/fieldOfView';
import type { Nudge } from '@/domain/positioning/nudge';
import { createPose, type Pose } from '@/domain/positioning/pose';
import type { Settings } from '@/domain/settings/settings';
import type { ViewSize } from '@/domain/viewport/screenGeometry';

import type { SceneCamera } from './sceneCamera';

/** Returns null for an incomplete pose. The next call overwrites the result. */
export type ArCameraReader = (pose: Readonly<Pose>, viewSize: ViewSize) => SceneCamera | null;

export function createArCameraReader(
  nudge: Nudge,
  settings: LensSettings & Pick<Settings, 'cameraHeightM'>,
): ArCameraReader {
  const nudgedPose = createPose();
  const camera = {
    anchor: nudgedPose,
    offset: { eastM: 0, northM: 0, upM: computeNudgedCameraHeightM(settings.cameraHeightM, nudge) },
    orientation: nudgedPose.orientation,
    lens: { type: 'perspective', focalLengthPx: 0 },
  } satisfies SceneCamera;

  return (pose, viewSize) => {
    if (!pose.hasPosition || !pose.hasOrientation) return null;
    applyNudge(pose, nudge, nudgedPose);
    camera.lens.focalLengthPx = computeFocalLengthPx(viewSize, settings);
    return camera;
  };
}
