import type { Feature } from '@/contract/features';
import { METERS_PER_UNIT } from '@/contract/layers';
import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import type { GeometryPoint } from '@/domain/geometry/geometryPoints';
import type { MapLayer } from '@/domain/layers/mapLayer';
import type { GroundPoint } from '@/domain/positioning/positionFix';

import {
  classifyZ,
  computeCenterOffsetM,
  isElevationNearGround,
  selectDepthBasis,
  type DepthReference,
} from './depthRules';
import { createLengthReader, DEPTH_RANGE_M, DIAMETER_RANGE_M } from './readLengthAttribute';

export type DepthSource = 'recorded' | 'estimated' | 'assumed';

export interface FeatureDepth {
  /** The figure to show. It is negative above the ground. */
  depthM: number;
  depthSource: DepthSource;
  /** The part of the pipe that `depthM` refers to; null when unknown or assumed. */
  depthReference: DepthReference;
  /** The depth at which the pipe's axis is drawn. */
  centerDepthM: number;
  diameterM: number | null;
  /** The feature's z, when that is an elevation. */
  elevationM: number | null;
}

/** The ground is modelled as level, which supports a depth figure only this near the receiver. */
const MAX_GROUND_POINT_DISTANCE_M = 10;

/** Describes the depth of a feature at `point`, which lies on its geometry. */
export function describeDepth(
  layer: MapLayer,
  { attributes }: Feature,
  point: GeometryPoint,
  groundPoint: GroundPoint | null,
): FeatureDepth {
  const fieldDepthM = createLengthReader(layer, layer.depthField, DEPTH_RANGE_M)(attributes);
  const diameterM = createLengthReader(layer, layer.diameterField, DIAMETER_RANGE_M)(attributes);
  const zM = (point.z ?? 0) * METERS_PER_UNIT[layer.zUnit];
  const assumedDepth: FeatureDepth = {
    depthM: layer.depthOffsetM,
    depthSource: 'assumed',
    depthReference: null,
    centerDepthM: layer.depthOffsetM,
    diameterM,
    elevationM: classifyZ(zM, layer.zMode) === 'elevation' ? zM : null,
  };

  function createKnownDepth(depthM: number, depthSource: DepthSource): FeatureDepth {
    const { depthReference } = layer;
    const centerDepthM = depthM - computeCenterOffsetM(depthReference, diameterM);
    return { ...assumedDepth, depthM, depthSource, depthReference, centerDepthM };
  }

  const basis = selectDepthBasis(zM, layer.zMode, fieldDepthM !== null);
  if (basis === 'relativeZ') return createKnownDepth(-zM, 'recorded');
  if (basis === 'inferredZ') return createKnownDepth(-zM, 'estimated');
  if (basis === 'elevation' && groundPoint && isElevationNearGround(zM, groundPoint.elevationM)) {
    const depth = createKnownDepth(groundPoint.elevationM - zM, 'estimated');
    const isNearReceiver = computeDistanceM(groundPoint, point) <= MAX_GROUND_POINT_DISTANCE_M;
    return isNearReceiver ? depth : { ...assumedDepth, centerDepthM: depth.centerDepthM };
  }
  return fieldDepthM === null ? assumedDepth : createKnownDepth(fieldDepthM, 'recorded');
}
