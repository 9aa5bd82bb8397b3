import { Vector3 } from 'three';

import { clamp } from '@/domain/math/numberRange';
import type { Rectangle, ScreenPoint } from '@/domain/viewport/screenGeometry';

import type { ViewCamera } from '../cameras/ViewCamera';
import { PIN_STEM_LENGTH_PX } from '../shaders/markerShaders';
import type { LabelCandidate } from './labelCandidates';
import type { LabelObstacles, PointObstacle, TubeObstacle } from './labelObstacles';

export interface ScreenObstacles {
  /** Whether `point` is `gapPx` from other assets' pins and rims, and from tubes of other kinds. */
  isDotClear(point: ScreenPoint, candidate: LabelCandidate, gapPx: number): boolean;
  /** Whether `bounds` is `gapPx` from other assets' pins and rims. */
  isBoxClear(bounds: Rectangle, candidate: LabelCandidate, gapPx: number): boolean;
  /** Whether `bounds` is `gapPx` from tubes of other kinds or depths. */
  isBoxClearOfTubes(bounds: Rectangle, candidate: LabelCandidate, gapPx: number): boolean;
}

interface PointBounds extends Rectangle {
  key: PointObstacle['key'];
}

interface TubeEnd extends ScreenPoint {
  radiusPx: number;
}

interface ScreenTube extends Pick<TubeObstacle, 'kind' | 'centerDepthM'> {
  start: TubeEnd;
  end: TubeEnd;
}

/** A segment that passes the eye is cut where a pixel is this small, about 0.1 m ahead. */
const MIN_METERS_PER_PX = 1e-4;

/** A label's depth has one decimal. */
const SAME_DEPTH_TOLERANCE_M = 0.1;

const scratchVector = new Vector3();

function projectTube(
  { kind, centerDepthM, start, end, radiusM }: TubeObstacle,
  camera: ViewCamera,
): ScreenTube[] {
  const startScale = camera.getMetersPerPx(start);
  const endScale = camera.getMetersPerPx(end);
  if (startScale <= MIN_METERS_PER_PX && endScale <= MIN_METERS_PER_PX) return [];
  const cutRatio = (MIN_METERS_PER_PX - startScale) / (endScale - startScale);

  function projectEnd(position: Vector3, metersPerPx: number): TubeEnd {
    const tubeEnd = {
      xPx: 0,
      yPx: 0,
      radiusPx: radiusM / Math.max(metersPerPx, MIN_METERS_PER_PX),
    };
    const isCut = metersPerPx < MIN_METERS_PER_PX;
    camera.projectToScreen(
      isCut ? scratchVector.lerpVectors(start, end, cutRatio) : position,
      tubeEnd,
    );
    return tubeEnd;
  }

  return [
    { kind, centerDepthM, start: projectEnd(start, startScale), end: projectEnd(end, endScale) },
  ];
}

/** Returns the bounds of the pin and of the rim. */
function projectPoint(
  { key, position, pinSizePx, rimRadiusM }: PointObstacle,
  camera: ViewCamera,
): PointBounds[] {
  const center = { xPx: 0, yPx: 0 };
  if (!camera.projectToScreen(position, center)) return [];
  const { xPx, yPx } = center;
  const createBounds = (sidePx: number, abovePx: number, belowPx: number): PointBounds => ({
    key,
    left: xPx - sidePx,
    top: yPx - abovePx,
    right: xPx + sidePx,
    bottom: yPx + belowPx,
  });
  const rimRadiusPx = rimRadiusM / camera.getMetersPerPx(position);
  const foreshortenedRadiusPx =
    (rimRadiusPx * camera.position.z) / camera.position.distanceTo(position);
  return [
    createBounds(pinSizePx / 2, PIN_STEM_LENGTH_PX + pinSizePx, 0),
    createBounds(rimRadiusPx, foreshortenedRadiusPx, foreshortenedRadiusPx),
  ];
}

function computeTubeGapPx({ xPx, yPx }: ScreenPoint, { start, end }: ScreenTube): number {
  const axisXPx = end.xPx - start.xPx;
  const axisYPx = end.yPx - start.yPx;
  const offsetXPx = xPx - start.xPx;
  const offsetYPx = yPx - start.yPx;
  const squaredLength = Math.max(axisXPx * axisXPx + axisYPx * axisYPx, Number.EPSILON);
  const ratio = clamp((offsetXPx * axisXPx + offsetYPx * axisYPx) / squaredLength, 0, 1);
  const radiusPx = start.radiusPx + (end.radiusPx - start.radiusPx) * ratio;
  return Math.hypot(offsetXPx - axisXPx * ratio, offsetYPx - axisYPx * ratio) - radiusPx;
}

/** Liang–Barsky clipping of the tube's axis, with `bounds` grown by `gapPx` and the local radius. */
function isTubeInBounds({ start, end }: ScreenTube, bounds: Rectangle, gapPx: number): boolean {
  let minRatio = 0;
  let maxRatio = 1;

  /** Takes each end's distance outside one edge, and returns whether any of the axis remains. */
  function clipAxis(startDistancePx: number, endDistancePx: number): boolean {
    const startGapPx = startDistancePx - start.radiusPx - gapPx;
    const endGapPx = endDistancePx - end.radiusPx - gapPx;
    if (startGapPx > 0 && endGapPx > 0) return false;
    const ratio = startGapPx / (startGapPx - endGapPx);
    if (startGapPx > 0) minRatio = Math.max(minRatio, ratio);
    if (endGapPx > 0) maxRatio = Math.min(maxRatio, ratio);
    return minRatio <= maxRatio;
  }

  return (
    clipAxis(bounds.left - start.xPx, bounds.left - end.xPx) &&
    clipAxis(start.xPx - bounds.right, end.xPx - bounds.right) &&
    clipAxis(bounds.top - start.yPx, bounds.top - end.yPx) &&
    clipAxis(start.yPx - bounds.bottom, end.yPx - bounds.bottom)
  );
}

function isDescribedByLabel(tube: ScreenTube, { kind, centerDepthM }: LabelCandidate): boolean {
  return tube.kind === kind && Math.abs(tube.centerDepthM - centerDepthM) <= SAME_DEPTH_TOLERANCE_M;
}

/** Projects `obstacles` once for all the anchors that a selection tries. */
export function projectObstacles(obstacles: LabelObstacles, camera: ViewCamera): ScreenObstacles {
  const viewBounds = { left: 0, top: 0, right: camera.viewSizePx.x, bottom: camera.viewSizePx.y };
  const tubes = obstacles.tubes
    .flatMap((tube) => projectTube(tube, camera))
    .filter((tube) => isTubeInBounds(tube, viewBounds, 0));
  const points = obstacles.points.flatMap((point) => projectPoint(point, camera));

  function isBoxClear(bounds: Rectangle, { key }: LabelCandidate, gapPx: number): boolean {
    return points.every(
      (point) =>
        point.key === key ||
        point.bottom + gapPx <= bounds.top ||
        point.right + gapPx <= bounds.left ||
        bounds.bottom + gapPx <= point.top ||
        bounds.right + gapPx <= point.left,
    );
  }

  function isDotClear(point: ScreenPoint, candidate: LabelCandidate, gapPx: number): boolean {
    const bounds = { left: point.xPx, top: point.yPx, right: point.xPx, bottom: point.yPx };
    return (
      isBoxClear(bounds, candidate, gapPx) &&
      tubes.every((tube) => tube.kind === candidate.kind || computeTubeGapPx(point, tube) >= gapPx)
    );
  }

  function isBoxClearOfTubes(bounds: Rectangle, candidate: LabelCandidate, gapPx: number): boolean {
    return tubes.every(
      (tube) => isDescribedByLabel(tube, candidate) || !isTubeInBounds(tube, bounds, gapPx),
    );
  }

  return { isBoxClear, isBoxClearOfTubes, isDotClear };
}
