import type { Extent } from '@/contract/geometry';
import {
  normalizeBearingDeg,
  normalizeSignedDeg,
  RADIANS_PER_DEGREE,
} from '@/domain/geodesy/angles';
import { computeExtentCenter } from '@/domain/geodesy/extents';
import { computeDistanceM, computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { clamp } from '@/domain/math/numberRange';

import type { ScreenPoint, ViewSize } from './screenGeometry';

/** What a north-up map shows. Pixels are density-independent and metres are true ground metres. */
export interface Viewport {
  center: LatLon;
  metersPerPx: number;
}

const MIN_METERS_PER_PX = 0.02;
const MAX_METERS_PER_PX = 2000;

/** The limit of the Web Mercator projection. */
const MAX_LATITUDE_DEG = 85;
const EQUATOR_LENGTH_M = 40_075_016.686;
export const METERS_PER_DEGREE = EQUATOR_LENGTH_M / 360;
const WORLD_WIDTH_AT_ZOOM_0_PX = 256;

export function clampViewport({ center, metersPerPx }: Viewport): Viewport {
  return {
    center: {
      lat: clamp(center.lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG),
      lon: center.lon,
    },
    metersPerPx: clamp(metersPerPx, MIN_METERS_PER_PX, MAX_METERS_PER_PX),
  };
}

export function convertToLatLon(viewport: Viewport, size: ViewSize, point: ScreenPoint): LatLon {
  const eastM = (point.xPx - size.widthPx / 2) * viewport.metersPerPx;
  const northM = (size.heightPx / 2 - point.yPx) * viewport.metersPerPx;
  return translatePosition(viewport.center, eastM, northM);
}

export function convertToScreenPoint(
  viewport: Viewport,
  size: ViewSize,
  position: LatLon,
): ScreenPoint {
  const { eastM, northM } = computeOffset(viewport.center, position);
  return {
    xPx: size.widthPx / 2 + eastM / viewport.metersPerPx,
    yPx: size.heightPx / 2 - northM / viewport.metersPerPx,
  };
}

/** Moves the map with a finger that moved right by `deltaXPx` and down by `deltaYPx`. */
export function panViewport(viewport: Viewport, deltaXPx: number, deltaYPx: number): Viewport {
  const { center, metersPerPx } = viewport;
  return {
    center: translatePosition(center, -deltaXPx * metersPerPx, deltaYPx * metersPerPx),
    metersPerPx,
  };
}

/** Magnifies the map by `factor`. The position under `focus` stays there. */
export function zoomViewport(
  viewport: Viewport,
  size: ViewSize,
  factor: number,
  focus: ScreenPoint,
): Viewport {
  const { metersPerPx } = clampViewport({
    ...viewport,
    metersPerPx: viewport.metersPerPx / factor,
  });
  const shiftPerPx = { ...viewport, metersPerPx: viewport.metersPerPx - metersPerPx };
  return { center: convertToLatLon(shiftPerPx, size, focus), metersPerPx };
}

export function computeMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the extent of a rectangle of `size` around the centre. It may pass ±180°. */
export function computeVisibleExtent({ center, metersPerPx }: Viewport, size: ViewSize): Extent {
  const halfHeightM = (size.heightPx / 2) * metersPerPx;
  const eastEdge = translatePosition(center, (size.widthPx / 2) * metersPerPx, 0);
  const halfWidthDeg = normalizeSignedDeg(eastEdge.lon - center.lon);
  return {
    xmin: center.lon - halfWidthDeg,
    ymin: translatePosition(center, 0, -halfHeightM).lat,
    xmax: center.lon + halfWidthDeg,
    ymax: translatePosition(center, 0, halfHeightM).lat,
  };
}

/** Returns the closest viewport that shows `extent` in a rectangle of `size`. */
export function fitExtent(extent: Extent, size: ViewSize): Viewport {
  const center = computeExtentCenter(extent);
  const widthDeg = 2 * normalizeBearingDeg(center.lon - extent.xmin);
  const widthM = widthDeg * computeMetersPerDegreeLon(center.lat);
  const heightM = (extent.ymax - extent.ymin) * METERS_PER_DEGREE;
  const metersPerPx = Math.max(widthM / size.widthPx, heightM / size.heightPx);
  return clampViewport({ center, metersPerPx });
}

/** Returns the Web Mercator zoom level that has the viewport's scale at its centre. */
export function convertToZoomLevel({ center, metersPerPx }: Viewport): number {
  return Math.log2(convertFromZoomLevel(center, 0).metersPerPx / metersPerPx);
}

export function convertFromZoomLevel(center: LatLon, zoomLevel: number): Viewport {
  const worldWidthPx = WORLD_WIDTH_AT_ZOOM_0_PX * 2 ** zoomLevel;
  return { center, metersPerPx: (360 * computeMetersPerDegreeLon(center.lat)) / worldWidthPx };
}

/** Whether the viewports differ by no more than a native map's rounding: 1 px and 1% of scale. */
export function areViewportsEqual(first: Viewport, second: Viewport): boolean {
  return (
    computeDistanceM(first.center, second.center) <= first.metersPerPx &&
    Math.abs(second.metersPerPx / first.metersPerPx - 1) <= 0.01
  );
}
