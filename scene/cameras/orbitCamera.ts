import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { clamp } from '@/domain/math/numberRange';
import { addHeading } from '@/domain/positioning/quaternion';
import { computePerspectiveRadiusPx } from '@/domain/viewport/loadArea';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import type { Viewport } from '@/domain/viewport/viewport';

import type { SceneCamera } from './sceneCamera';

/** The direction in which the camera looks at the map's centre. */
export interface Orbit {
  headingDeg: number;
  /** The angle below the horizon. */
  depressionDeg: number;
}

/** Slightly off north, so that pipes along a north-south street do not hide behind each other. */
export const INITIAL_ORBIT: Orbit = { headingDeg: 18, depressionDeg: 30 };

const MIN_DEPRESSION_DEG = 2;
const MAX_DEPRESSION_DEG = 85;
const TURN_STEP_DEG = 45;
const DRAG_DEGREES_PER_PX = 0.35;
/** The eye is this many pixels of the 2D map away from the centre, so both panes zoom together. */
const DISTANCE_IN_MAP_PX = 110;
const MAX_DISTANCE_M = 150;

/** Turns the scene with a finger that moved right by `deltaXPx` and down by `deltaYPx`. */
export function dragOrbit(orbit: Orbit, deltaXPx: number, deltaYPx: number): Orbit {
  const depressionDeg = orbit.depressionDeg + deltaYPx * DRAG_DEGREES_PER_PX;
  return {
    headingDeg: normalizeBearingDeg(orbit.headingDeg + deltaXPx * DRAG_DEGREES_PER_PX),
    depressionDeg: clamp(depressionDeg, MIN_DEPRESSION_DEG, MAX_DEPRESSION_DEG),
  };
}

/** Turns clockwise to the next of the eight compass points. */
export function turnOrbit(orbit: Orbit): Orbit {
  const stepCount = Math.floor(orbit.headingDeg / TURN_STEP_DEG) + 1;
  return { ...orbit, headingDeg: normalizeBearingDeg(stepCount * TURN_STEP_DEG) };
}

/** The focal length equals the view's height, which gives a vertical field of view of 53°. */
export function createOrbitCamera(viewport: Viewport, orbit: Orbit, size: ViewSize): SceneCamera {
  const distanceM = Math.min(MAX_DISTANCE_M, viewport.metersPerPx * DISTANCE_IN_MAP_PX);
  const headingRad = orbit.headingDeg * RADIANS_PER_DEGREE;
  const tiltRad = (90 - orbit.depressionDeg) * RADIANS_PER_DEGREE;
  const groundDistanceM = distanceM * Math.sin(tiltRad);
  const orientation = { x: Math.sin(tiltRad / 2), y: 0, z: 0, w: Math.cos(tiltRad / 2) };
  addHeading(orientation, orbit.headingDeg);
  return {
    anchor: viewport.center,
    offset: {
      eastM: -groundDistanceM * Math.sin(headingRad),
      northM: -groundDistanceM * Math.cos(headingRad),
      upM: distanceM * Math.cos(tiltRad),
    },
    orientation,
    lens: { type: 'perspective', focalLengthPx: size.heightPx },
    rangeM: computePerspectiveRadiusPx(size) * viewport.metersPerPx,
  };
}

/** Returns how far the horizon lies above the middle of the view, in view heights. */
export function computeHorizonRatio({ depressionDeg }: Orbit): number {
  return Math.tan(depressionDeg * RADIANS_PER_DEGREE);
}
