import { computeBearingDeg, normalizeSignedDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { computeOffset } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';

import { applyNudge } from './applyNudge';
import { convertToAttitude } from './cameraAttitude';
import { NUDGE_LIMITS, roundNudgeValue, type Nudge } from './nudge';
import { createPose, type Pose } from './pose';

export type AlignmentRefusal =
  | { status: 'noPose' | 'tooSteep' }
  | { status: 'tooFar'; distanceM: number }
  | { status: 'tooClose'; minDistanceM: number };

export type AlignmentResult = { status: 'aligned'; nudge: Nudge } | AlignmentRefusal;

/** Aiming must beat the compass, which is good to about 10°. */
const MAX_BEARING_ERROR_DEG = 5;
/** The phone is an arm's length from the antenna, however accurate the fix is. */
const MIN_AIM_DISTANCE_M = 5;
/** A target at the minimum distance is about 17° below the horizon. */
const MAX_AIM_PITCH_DEG = 60;

/** Returns the distance from which an error of `hAccM` no longer spoils the bearing to a target. */
export function computeMinAimDistanceM(hAccM: number): number {
  const distanceM = hAccM / Math.tan(MAX_BEARING_ERROR_DEG * RADIANS_PER_DEGREE);
  return Math.max(MIN_AIM_DISTANCE_M, Math.ceil(distanceM));
}

/** Sets the shift that draws `target` under the user, who stands on the real asset. */
export function alignByStanding(
  pose: Readonly<Pose>,
  nudge: Nudge,
  target: LatLon,
): AlignmentResult {
  if (!pose.hasPosition) return { status: 'noPose' };
  const { eastM, northM } = computeOffset(pose, target);
  if (Math.abs(eastM) > NUDGE_LIMITS.dEastM || Math.abs(northM) > NUDGE_LIMITS.dNorthM) {
    return { status: 'tooFar', distanceM: Math.hypot(eastM, northM) };
  }
  const shift = { dEastM: roundNudgeValue(-eastM), dNorthM: roundNudgeValue(-northM) };
  return { status: 'aligned', nudge: { ...nudge, ...shift } };
}

/** Sets the rotation that draws `target` in line with the crosshair, which is on the real asset. */
export function alignByAiming(
  pose: Readonly<Pose>,
  nudge: Nudge,
  target: LatLon,
  hAccM: number,
): AlignmentResult {
  if (!pose.hasPosition || !pose.hasOrientation) return { status: 'noPose' };
  const { eastM, northM } = computeOffset(applyNudge(pose, nudge, createPose()), target);
  const minDistanceM = computeMinAimDistanceM(hAccM);
  if (Math.hypot(eastM, northM) < minDistanceM) return { status: 'tooClose', minDistanceM };

  const { headingDeg, pitchDeg } = convertToAttitude(pose.orientation);
  if (Math.abs(pitchDeg) > MAX_AIM_PITCH_DEG) return { status: 'tooSteep' };
  const rotDeg = roundNudgeValue(normalizeSignedDeg(headingDeg - computeBearingDeg(eastM, northM)));
  return { status: 'aligned', nudge: { ...nudge, rotDeg } };
}
