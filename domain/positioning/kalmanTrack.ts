import { computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';

import type { PositionFix } from './positionFix';

/** The state of a constant-velocity Kalman filter. East and north share one covariance. */
export interface Track extends LatLon {
  eastMps: number;
  northMps: number;
  positionVariance: number;
  covariance: number;
  velocityVariance: number;
  /** Whether the latest fix was too far from the prediction to be blended with it. */
  isRestarted: boolean;
}

/** Acceleration noise density in m²/s³, for a person who starts, stops and turns. */
const PROCESS_NOISE = 0.15;
const WALKING_VELOCITY_VARIANCE = 1;
const DRIVING_VELOCITY_VARIANCE = 30 ** 2;
const GATE_STANDARD_DEVIATIONS = 6;

/** `hAccM` is radial, so each of the two axes has half its square. */
function computeAxisVariance({ hAccM }: PositionFix): number {
  return hAccM ** 2 / 2;
}

export function startTrack(fix: PositionFix): Track {
  return {
    lat: fix.lat,
    lon: fix.lon,
    eastMps: 0,
    northMps: 0,
    positionVariance: computeAxisVariance(fix),
    covariance: 0,
    velocityVariance: WALKING_VELOCITY_VARIANCE,
    isRestarted: false,
  };
}

function predictTrack(track: Track, intervalS: number): Track {
  const { positionVariance, covariance, velocityVariance } = track;
  const addedVariance = PROCESS_NOISE * intervalS;
  return {
    ...track,
    ...translatePosition(track, track.eastMps * intervalS, track.northMps * intervalS),
    positionVariance:
      positionVariance +
      2 * covariance * intervalS +
      (velocityVariance + addedVariance / 3) * intervalS ** 2,
    covariance: covariance + (velocityVariance + addedVariance / 2) * intervalS,
    velocityVariance: velocityVariance + addedVariance,
  };
}

/** One distant fix is a correction of the position. A second means that the velocity is wrong. */
function restartTrack({ eastMps, northMps, isRestarted }: Track, fix: PositionFix): Track {
  const velocityVariance = isRestarted ? DRIVING_VELOCITY_VARIANCE : WALKING_VELOCITY_VARIANCE;
  return { ...startTrack(fix), eastMps, northMps, velocityVariance, isRestarted: true };
}

/** Returns the track after `fix`, which was measured `intervalS` after the previous one. */
export function updateTrack(track: Track, fix: PositionFix, intervalS: number): Track {
  const predicted = predictTrack(track, intervalS);
  const { eastM, northM, upM } = computeOffset(predicted, fix);
  const innovationVariance = predicted.positionVariance + computeAxisVariance(fix);
  const gateM = GATE_STANDARD_DEVIATIONS * Math.sqrt(innovationVariance);
  if (Math.hypot(eastM, northM, upM) > gateM) return restartTrack(track, fix);

  const positionGain = predicted.positionVariance / innovationVariance;
  const velocityGain = predicted.covariance / innovationVariance;
  return {
    ...translatePosition(predicted, positionGain * eastM, positionGain * northM),
    eastMps: predicted.eastMps + velocityGain * eastM,
    northMps: predicted.northMps + velocityGain * northM,
    positionVariance: (1 - positionGain) * predicted.positionVariance,
    covariance: (1 - positionGain) * predicted.covariance,
    velocityVariance: predicted.velocityVariance - velocityGain * predicted.covariance,
    isRestarted: false,
  };
}
