import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';

import type { Face, StreetModel, StreetPoint } from './streetModel';

export const SIMULATED_FOCAL_LENGTH_35_MM = 26;
/** The long side of a 4:3 frame that has the diagonal of a 35 mm frame. */
const FRAME_LONG_SIDE_MM = 34.62;
const CAMERA_HEIGHT_M = 1.5;
const NEAR_PLANE_M = 0.1;
const BUILDING_RANGE_M = 260;

/** The camera in the street's frame. `yawDeg` is clockwise from the direction of the street. */
export interface StreetCamera {
  x: number;
  y: number;
  yawDeg: number;
  pitchDeg: number;
}

/** Metres to the right of, above and in front of the camera. */
type ViewPoint = [number, number, number];

function createViewTransform(camera: StreetCamera): (point: StreetPoint) => ViewPoint {
  const yawRad = camera.yawDeg * RADIANS_PER_DEGREE;
  const pitchRad = camera.pitchDeg * RADIANS_PER_DEGREE;
  const [sinYaw, cosYaw] = [Math.sin(yawRad), Math.cos(yawRad)];
  const [sinPitch, cosPitch] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  return ([x, y, z]) => {
    const rightM = (x - camera.x) * cosYaw - (y - camera.y) * sinYaw;
    const aheadM = (x - camera.x) * sinYaw + (y - camera.y) * cosYaw;
    const upM = z - CAMERA_HEIGHT_M;
    return [rightM, upM * cosPitch - aheadM * sinPitch, aheadM * cosPitch + upM * sinPitch];
  };
}

function clipToNearPlane(points: ViewPoint[]): ViewPoint[] {
  return points.flatMap((point, index): ViewPoint[] => {
    const next = points[(index + 1) % points.length];
    const visiblePoints = point[2] >= NEAR_PLANE_M ? [point] : [];
    if (point[2] >= NEAR_PLANE_M === next[2] >= NEAR_PLANE_M) return visiblePoints;
    const ratio = (NEAR_PLANE_M - point[2]) / (next[2] - point[2]);
    const [x, y] = point.map((value, axis) => value + (next[axis] - value) * ratio);
    return [...visiblePoints, [x, y, NEAR_PLANE_M]];
  });
}

/** Whether a polygon winds counter-clockwise on a screen whose y axis points down. */
function isFrontFacing(pixels: number[][]): boolean {
  const doubledArea = pixels.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = pixels[(index + 1) % pixels.length];
    return sum + nextX * y - x * nextY;
  }, 0);
  return doubledArea > 0;
}

/**
 * Paints what a phone camera would see. It shares no projection code with the overlay, so an
 * error in either one shows as pipes that slide over the street.
 */
export function drawStreet(
  canvas: HTMLCanvasElement,
  model: StreetModel,
  camera: StreetCamera,
): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');
  const { width, height } = canvas;
  const frameLongSidePx = Math.max(width, height, (Math.min(width, height) * 4) / 3);
  const focalPx = (frameLongSidePx * SIMULATED_FOCAL_LENGTH_35_MM) / FRAME_LONG_SIDE_MM;
  const transformPoint = createViewTransform(camera);

  const horizonY = height / 2 + focalPx * Math.tan(camera.pitchDeg * RADIANS_PER_DEGREE);
  const sky = context.createLinearGradient(0, horizonY - focalPx / 2, 0, horizonY);
  sky.addColorStop(0, '#86aed6');
  sky.addColorStop(1, '#e6edf0');
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  const buildingFaces = model.buildings
    .map(({ center, faces }) => ({ viewCenter: transformPoint(center), faces }))
    .map(({ viewCenter, faces }) => ({
      depthM: viewCenter[2],
      rangeM: Math.hypot(...viewCenter),
      faces,
    }))
    .filter(({ depthM, rangeM }) => rangeM < BUILDING_RANGE_M && depthM > rangeM * 0.7 - 20)
    .sort((left, right) => right.rangeM - left.rangeM)
    .flatMap(({ faces }): Face[] => faces);

  for (const { color, points } of [...model.groundFaces, ...buildingFaces]) {
    const pixels = clipToNearPlane(points.map(transformPoint)).map(([rightM, upM, depthM]) => [
      width / 2 + (focalPx * rightM) / depthM,
      height / 2 - (focalPx * upM) / depthM,
    ]);
    if (!isFrontFacing(pixels)) continue;
    context.beginPath();
    pixels.forEach(([x, y]) => context.lineTo(x, y));
    context.fillStyle = color;
    context.fill();
  }
}
