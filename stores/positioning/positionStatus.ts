import type { LatLon } from '@/domain/geodesy/localFrame';
import { computeFacingDeg } from '@/domain/positioning/cameraAttitude';
import { computeGroundPoint, type GnssDevice } from '@/domain/positioning/gnssDevice';
import type { Pose } from '@/domain/positioning/pose';
import type { GroundPoint, PositionFix } from '@/domain/positioning/positionFix';

import type { CompassMonitor } from './compassMonitor';
import type { PoseTracker } from './poseTracker';

export interface PositionStatus {
  /** With the datum offset and the heading, never filtered or nudged. Null when it is stale. */
  fix: PositionFix | null;
  /** The position of `fix`, or else the fallback position. */
  position: LatLon | null;
  /** From true north. Null without a position, on which the declination depends. */
  headingDeg: number | null;
  headingAccDeg: number | null;
  needsCalibration: boolean;
  groundPoint: GroundPoint | null;
}

/** Rounds to 0.1°, so that sensor noise alone does not render the subscribers. */
function readHeadingDeg(pose: Readonly<Pose>): number | null {
  if (!pose.hasOrientation || !pose.hasPosition) return null;
  return Number(computeFacingDeg(pose.orientation).toFixed(1)) % 360;
}

export function readPositionStatus(
  tracker: PoseTracker,
  compass: CompassMonitor,
  receiver: GnssDevice | undefined,
): PositionStatus {
  const fix = tracker.selectFix();
  const headingDeg = readHeadingDeg(tracker.readPose());
  const headingAccDeg = compass.getAccuracyDeg();
  return {
    fix: fix && {
      ...fix,
      headingDeg: headingDeg ?? undefined,
      headingAccDeg: headingAccDeg ?? undefined,
    },
    position: fix ? { lat: fix.lat, lon: fix.lon } : tracker.getFallbackPosition(),
    headingDeg,
    headingAccDeg,
    needsCalibration: compass.isCalibrationNeeded(),
    groundPoint: fix && receiver ? computeGroundPoint(fix, receiver.antennaHeightM) : null,
  };
}
