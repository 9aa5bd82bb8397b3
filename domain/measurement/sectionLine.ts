import {
  normalizeBearingDeg,
  normalizeSignedDeg,
  RADIANS_PER_DEGREE,
} from '@/domain/geodesy/angles';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { findNearestSegmentBearingDeg } from '@/domain/geometry/nearestPoint';
import type { LayerData } from '@/domain/layers/layerData';
import { filterLayersByType } from '@/domain/layers/layerFilters';
import { findNearestFeatures, type NearestFeature } from '@/domain/layers/nearestFeatures';

import { computeHeadingErrorM, type Viewpoint } from './viewpoint';

/** Far enough for the line to show above the sheet when the phone is held normally. */
const SECTION_DISTANCE_M = 7;
const MAX_SQUARING_ANGLE_DEG = 20;
export const MAX_LINE_DISTANCE_M = 100;

export interface SectionLine {
  placement: 'ahead' | 'nearestLine';
  center: LatLon;
  widthM: number;
  /** The direction in which the profile is seen. Offsets increase to the right of it. */
  facingDeg: number;
  /** The distance and bearing from the user to `center`. */
  distanceM: number;
  bearingDeg: number;
  /** How well `center` is known on the ground, at 95%. */
  accuracyM: number;
}

function translateAlongBearing(start: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return translatePosition(
    start,
    Math.sin(bearingRad) * distanceM,
    Math.cos(bearingRad) * distanceM,
  );
}

export function getSectionPoint({ center, facingDeg }: SectionLine, offsetM: number): LatLon {
  return translateAlongBearing(center, facingDeg + 90, offsetM);
}

/** Returns the left and the right end. */
export function getSectionEnds(line: SectionLine): LatLon[] {
  return [getSectionPoint(line, -line.widthM / 2), getSectionPoint(line, line.widthM / 2)];
}

function findNearestLine(
  layers: readonly LayerData[],
  from: LatLon,
  maxDistanceM: number,
): (NearestFeature & { directionDeg: number }) | null {
  const lineLayers = filterLayersByType(layers, ['polyline']);
  const [line] = findNearestFeatures(lineLayers, from, 1, maxDistanceM);
  if (!line) return null;
  return { ...line, directionDeg: findNearestSegmentBearingDeg(line.feature.geometry, from) };
}

/** Returns `directionDeg` plus the multiple of `stepDeg` that brings it nearest to `targetDeg`. */
function rotateToward(directionDeg: number, targetDeg: number, stepDeg: number): number {
  const stepCount = Math.round(normalizeSignedDeg(targetDeg - directionDeg) / stepDeg);
  return normalizeBearingDeg(directionDeg + stepCount * stepDeg);
}

/** Returns the corridor's direction when the user faces roughly along or across its lines. */
function findCorridorDirectionDeg(
  layers: readonly LayerData[],
  position: LatLon,
  headingDeg: number,
  widthM: number,
): number | null {
  const center = translateAlongBearing(position, headingDeg, SECTION_DISTANCE_M);
  const line = findNearestLine(layers, center, widthM / 2);
  if (!line) return null;
  const directionDeg = rotateToward(line.directionDeg, headingDeg, 90);
  const turnDeg = Math.abs(normalizeSignedDeg(directionDeg - headingDeg));
  return turnDeg <= MAX_SQUARING_ANGLE_DEG ? directionDeg : null;
}

function createLineAcrossNearest(
  layers: readonly LayerData[],
  { position, accuracyM }: Viewpoint,
  widthM: number,
): SectionLine | null {
  const line = findNearestLine(layers, position, MAX_LINE_DISTANCE_M);
  if (!line) return null;
  const { lat, lon, distanceM, bearingDeg } = line.nearestPoint;
  // Of the line's two directions, the one nearer to north-east reads like a north-up map.
  const facingDeg = rotateToward(line.directionDeg, 45, 180);
  const center = { lat, lon };
  return { placement: 'nearestLine', center, widthM, facingDeg, distanceM, bearingDeg, accuracyM };
}

/**
 * Positions the section in front of the user, or across the nearest line when there is no heading.
 * Squaring it to the corridor takes the compass error out of the offsets.
 */
export function createSectionLine(
  layers: readonly LayerData[],
  viewpoint: Viewpoint,
  widthM: number,
): SectionLine | null {
  const { position, headingDeg } = viewpoint;
  if (headingDeg === null) return createLineAcrossNearest(layers, viewpoint, widthM);

  const corridorDeg = findCorridorDirectionDeg(layers, position, headingDeg, widthM);
  const facingDeg = corridorDeg ?? headingDeg;
  const headingErrorM =
    corridorDeg === null ? computeHeadingErrorM(viewpoint, SECTION_DISTANCE_M) : 0;
  return {
    placement: 'ahead',
    center: translateAlongBearing(position, facingDeg, SECTION_DISTANCE_M),
    widthM,
    facingDeg,
    distanceM: SECTION_DISTANCE_M,
    bearingDeg: facingDeg,
    accuracyM: Math.hypot(viewpoint.accuracyM, headingErrorM),
  };
}
