import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { LayerData } from '@/domain/layers/layerData';
import { filterLayersByType } from '@/domain/layers/layerFilters';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';
import type { CrosshairGroundPoint } from '@/domain/positioning/crosshair';

import { createAssetRef, type AssetRef } from './assetRef';
import { computeHeadingErrorM, type Viewpoint } from './viewpoint';

/** Beyond this range the pitch error alone exceeds a third of the distance. */
export const MAX_CROSSHAIR_RANGE_M = 30;
/** Estimated 95% bounds: a hand-held phone's height, and its pitch against near-level ground. */
export const CAMERA_HEIGHT_ERROR_M = 0.15;
const PITCH_ERROR_DEG = 1;
const MIN_SNAP_RADIUS_M = 0.2;
/** The snap radius grows with range, so that it keeps roughly its size on the screen. */
const SNAP_RADIUS_PER_METER = 0.06;

interface SnappedPoint extends LatLon {
  type: 'snapped';
  asset: AssetRef;
  recordAccuracyM: number;
}

interface ProjectedPoint extends LatLon {
  type: 'projected';
  /** Where the user stood. */
  origin: LatLon;
  /** Caused by the camera's height and pitch. */
  rangeErrorM: number;
  /** Caused by the user's position and heading. */
  poseErrorM: number;
  /** Absent in a report that version 1.0 stored. */
  datumAllowanceM?: number;
}

export type MeasuredPoint = SnappedPoint | ProjectedPoint;

export interface GroundDistance {
  points: MeasuredPoint[];
  lengthM: number;
  accuracyM: number;
  /** The accuracy if the user stood still, when that is plausible and markedly better. */
  stationaryAccuracyM: number | null;
}

export function createProjectedPoint(
  { lat, lon, distanceM }: CrosshairGroundPoint,
  viewpoint: Viewpoint,
  cameraHeightM: number,
): ProjectedPoint {
  // The range is cameraHeightM / tan(depression); these are its two partial derivatives.
  const rangePerHeight = distanceM / cameraHeightM;
  const rangePerRadian = cameraHeightM + distanceM ** 2 / cameraHeightM;
  const { accuracyM, datumAllowanceM } = viewpoint;
  return {
    type: 'projected',
    lat,
    lon,
    origin: viewpoint.position,
    rangeErrorM: Math.hypot(
      rangePerHeight * CAMERA_HEIGHT_ERROR_M,
      rangePerRadian * PITCH_ERROR_DEG * RADIANS_PER_DEGREE,
    ),
    poseErrorM: Math.hypot(accuracyM - datumAllowanceM, computeHeadingErrorM(viewpoint, distanceM)),
    datumAllowanceM,
  };
}

/** Returns the asset's recorded position near `target`. A valve takes priority over its main. */
export function snapToAsset(
  layers: readonly LayerData[],
  target: CrosshairGroundPoint,
  locale: string,
): SnappedPoint | null {
  const radiusM = Math.max(MIN_SNAP_RADIUS_M, target.distanceM * SNAP_RADIUS_PER_METER);
  const hit =
    findNearestFeatures(filterLayersByType(layers, ['point']), target, 1, radiusM).at(0) ??
    findNearestFeatures(filterLayersByType(layers, ['polyline']), target, 1, radiusM).at(0) ??
    findNearestFeatures(filterLayersByType(layers, ['polygon']), target, Infinity, radiusM).find(
      ({ nearestPoint }) => nearestPoint.distanceM < radiusM,
    );
  if (!hit) return null;
  return {
    type: 'snapped',
    lat: hit.nearestPoint.lat,
    lon: hit.nearestPoint.lon,
    asset: createAssetRef(hit, locale),
    recordAccuracyM: hit.layer.recordAccuracyM,
  };
}

/** Returns the errors that the other points share, and those that they do not. */
function getPointErrors(point: MeasuredPoint): { correlatedM: number; independentM: number } {
  return point.type === 'projected'
    ? { correlatedM: point.rangeErrorM, independentM: point.poseErrorM }
    : { correlatedM: 0, independentM: point.recordAccuracyM };
}

/** A datum shift moves every projected point alike, and no snapped point. */
function getDatumShiftM(point: MeasuredPoint): number {
  return point.type === 'projected' ? (point.datumAllowanceM ?? 0) : 0;
}

function computeSegmentErrorM(start: MeasuredPoint, end: MeasuredPoint): number {
  const startErrors = getPointErrors(start);
  const endErrors = getPointErrors(end);
  const correlatedM = startErrors.correlatedM + endErrors.correlatedM;
  const datumErrorM = Math.abs(getDatumShiftM(start) - getDatumShiftM(end));
  return Math.hypot(correlatedM, startErrors.independentM, endErrors.independentM) + datumErrorM;
}

/** From one spot the pose error moves both points alike, and any change of position is drift. */
function computeStationaryErrorM(start: MeasuredPoint, end: MeasuredPoint): number {
  if (start.type === 'snapped' || end.type === 'snapped') return computeSegmentErrorM(start, end);
  return start.rangeErrorM + end.rangeErrorM + computeDistanceM(start.origin, end.origin);
}

function sumSegments(
  points: MeasuredPoint[],
  measureSegment: (start: MeasuredPoint, end: MeasuredPoint) => number,
): number {
  return points.slice(1).reduce((sum, end, index) => sum + measureSegment(points[index], end), 0);
}

export function measureGroundDistance(points: MeasuredPoint[]): GroundDistance {
  const accuracyM = sumSegments(points, computeSegmentErrorM);
  const stationaryAccuracyM = sumSegments(points, computeStationaryErrorM);
  return {
    points,
    lengthM: sumSegments(points, computeDistanceM),
    accuracyM,
    stationaryAccuracyM: stationaryAccuracyM < accuracyM / 2 ? stationaryAccuracyM : null,
  };
}
