import { normalizeBearingDeg } from './angles';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

const TURN_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

function getOctantIndex(angleDeg: number): number {
  return Math.round(normalizeBearingDeg(angleDeg) / 45) % 8;
}

export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[getOctantIndex(bearingDeg)];
}

/** `turnDeg` is relative to the user's heading, positive to the right. */
export function getTurnDirection(turnDeg: number): (typeof TURN_DIRECTIONS)[number] {
  return TURN_DIRECTIONS[getOctantIndex(turnDeg)];
}
