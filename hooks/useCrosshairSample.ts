import { useEffect, useState } from 'react';

import type { LatLon } from '@/domain/geodesy/localFrame';
import {
  computeCrosshairGroundPoint,
  type CrosshairGroundPoint,
} from '@/domain/positioning/crosshair';
import type { Nudge } from '@/domain/positioning/nudge';
import type { Pose } from '@/domain/positioning/pose';

import { useAppScope } from './useAppScope';
import { useSettings } from './useSettings';

const SAMPLE_INTERVAL_MS = 200;

interface CrosshairSample {
  target: CrosshairGroundPoint;
  /** The filtered position from which `target` was projected. */
  origin: LatLon;
}

function sampleCrosshair(
  pose: Readonly<Pose>,
  nudge: Nudge,
  cameraHeightM: number,
): CrosshairSample | null {
  const target = computeCrosshairGroundPoint(pose, nudge, cameraHeightM);
  return target && { target, origin: { lat: pose.lat, lon: pose.lon } };
}

/** Returns the ground under the crosshair five times a second, or null above the horizon. */
export function useCrosshairSample(nudge: Nudge): CrosshairSample | null {
  const { readPose } = useAppScope().positioning;
  const { cameraHeightM } = useSettings();
  const [sample, setSample] = useState(() => sampleCrosshair(readPose(), nudge, cameraHeightM));

  useEffect(() => {
    const timer = setInterval(
      () => setSample(sampleCrosshair(readPose(), nudge, cameraHeightM)),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [readPose, nudge, cameraHeightM]);
  return sample;
}
