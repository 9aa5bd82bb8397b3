import { Vector3 } from 'three';

import { computeOffset } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { ScreenPoint, ViewSize } from '@/domain/viewport/screenGeometry';

import type { SceneCamera } from './sceneCamera';
import { ViewCamera } from './ViewCamera';

/** Returns where `sceneCamera` shows `position`, or null when it is behind the eye. */
export function projectGroundPosition(
  sceneCamera: SceneCamera,
  size: ViewSize,
  position: LatLon,
): ScreenPoint | null {
  // A new camera has its frame's origin at the anchor.
  const camera = new ViewCamera();
  camera.moveTo(sceneCamera, size);
  const { eastM, northM } = computeOffset(sceneCamera.anchor, position);
  const point = { xPx: 0, yPx: 0 };
  return camera.projectToScreen(new Vector3(eastM, northM, 0), point) ? point : null;
}
