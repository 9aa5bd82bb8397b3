import type { Feature } from '@/contract/features';
import type { Geometry } from '@/contract/geometry';
import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { computeGeometryExtent } from '@/domain/geodesy/extents';
import type { LatLon } from '@/domain/geodesy/localFrame';

/** Below the length of any degree of latitude, so that distances to bounds are never too large. */
export const MIN_METERS_PER_DEGREE = 110_000;
/** South, north, centre longitude and half width, in degrees. */
const BOUNDS_STRIDE = 4;

/** `LayerData.features` keeps its identity until its content changes. */
const boundsByFeatures = new WeakMap<readonly Feature[], Float64Array>();

function writeBounds(geometry: Geometry, bounds: Float64Array, offset: number): void {
  const { xmin, ymin, xmax, ymax } = computeGeometryExtent(geometry);
  const halfWidthDeg = (xmax - xmin) / 2;
  // A geodesic passes poleward of its end points by at most this angle.
  const marginDeg = (halfWidthDeg * halfWidthDeg * RADIANS_PER_DEGREE) / 4;
  bounds[offset] = ymin - marginDeg;
  bounds[offset + 1] = ymax + marginDeg;
  bounds[offset + 2] = (xmin + xmax) / 2;
  bounds[offset + 3] = halfWidthDeg;
}

function getBounds(features: readonly Feature[]): Float64Array {
  const cachedBounds = boundsByFeatures.get(features);
  if (cachedBounds) return cachedBounds;
  const bounds = new Float64Array(features.length * BOUNDS_STRIDE);
  features.forEach(({ geometry }, index) => writeBounds(geometry, bounds, index * BOUNDS_STRIDE));
  boundsByFeatures.set(features, bounds);
  return bounds;
}

/**
 * Calls `visitFeature` for every feature whose bounding box is within `initialRadiusM` of `center`.
 * A visitor that returns a number sets the radius for the remaining features.
 */
export function visitFeaturesNear(
  features: readonly Feature[],
  center: LatLon,
  initialRadiusM: number,
  visitFeature: (feature: Feature) => number | void,
): void {
  const { lat, lon } = center;
  const bounds = getBounds(features);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  let radiusDeg = initialRadiusM / MIN_METERS_PER_DEGREE;
  for (let offset = 0; offset < bounds.length; offset += BOUNDS_STRIDE) {
    if (bounds[offset] - lat > radiusDeg || lat - bounds[offset + 1] > radiusDeg) continue;
    const deltaLonDeg = Math.abs(lon - bounds[offset + 2]);
    const gapLonDeg = Math.min(deltaLonDeg, 360 - deltaLonDeg) - bounds[offset + 3];
    if (gapLonDeg * cosLat > radiusDeg) continue;
    const radiusM = visitFeature(features[offset / BOUNDS_STRIDE]);
    if (radiusM !== undefined) radiusDeg = radiusM / MIN_METERS_PER_DEGREE;
  }
}
