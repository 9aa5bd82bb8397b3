import { createIdentityQuaternion } from '@/domain/positioning/quaternion';
import type { Viewport } from '@/domain/viewport/viewport';

import type { SceneCamera } from './sceneCamera';

/** An orthographic picture does not depend on the eye's height, as long as it is above the scene. */
const EYE_OFFSET = { eastM: 0, northM: 0, upM: 100 };
const STRAIGHT_DOWN = createIdentityQuaternion();

export function createPlanCamera({ center, metersPerPx }: Viewport): SceneCamera {
  return {
    anchor: center,
    offset: EYE_OFFSET,
    orientation: STRAIGHT_DOWN,
    lens: { type: 'orthographic', metersPerPx: metersPerPx },
  };
}
