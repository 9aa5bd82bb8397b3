import { isElevationNearGround, type DepthReference } from '@/domain/depth/depthRules';
import { describeDepth } from '@/domain/depth/describeDepth';
import { normalizeBearingDeg } from '@/domain/geodesy/angles';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { findNearestPoint, type NearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerFeature } from '@/domain/layers/layerData';
import type { AveragedFix } from '@/domain/positioning/fixAveraging';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import {
  computePositionUncertaintyM,
  computeVerticalUncertaintyM,
} from '@/domain/positioning/uncertainty';

import { getDatumAllowanceM } from './viewpoint';

export interface HeightOffset {
  /** Positive when the foot of the pole is above the recorded elevation. */
  offsetM: number;
  accuracyM: number;
  reference: DepthReference;
}

export interface AsBuiltCheck {
  /** Judges the horizontal offset only. */
  verdict: 'within' | 'outside' | 'inconclusive';
  recordedPosition: LatLon;
  /** The distance and direction from the recorded position to the measured one. */
  offsetM: number;
  bearingDeg: number;
  height: HeightOffset | null;
  toleranceM: number;
  /** At 95%, including `datumAllowanceM`. */
  accuracyM: number;
  datumAllowanceM: number;
  fixCount: number;
  spreadM: number;
}

function decideVerdict(
  offsetM: number,
  accuracyM: number,
  toleranceM: number,
): AsBuiltCheck['verdict'] {
  if (offsetM + accuracyM <= toleranceM) return 'within';
  return offsetM - accuracyM > toleranceM ? 'outside' : 'inconclusive';
}

function computeHeightOffset(
  { layer, feature }: LayerFeature,
  recordedPoint: NearestPoint,
  groundPoint: GroundPoint,
): HeightOffset | null {
  const { elevationM } = describeDepth(layer, feature, recordedPoint, groundPoint);
  if (elevationM === null || !isElevationNearGround(elevationM, groundPoint.elevationM))
    return null;
  return {
    offsetM: groundPoint.elevationM - elevationM,
    accuracyM: computeVerticalUncertaintyM(groundPoint.vAccM),
    reference: layer.depthReference,
  };
}

export function checkAsBuilt(
  asset: LayerFeature,
  { fix, groundPoint, fixCount, spreadM }: AveragedFix,
  toleranceM: number,
): AsBuiltCheck {
  const recordedPoint = findNearestPoint(asset.feature.geometry, fix);
  const datumAllowanceM = getDatumAllowanceM(fix);
  const accuracyM = computePositionUncertaintyM(fix.hAccM) + datumAllowanceM;
  const height = groundPoint && computeHeightOffset(asset, recordedPoint, groundPoint);
  return {
    verdict: decideVerdict(recordedPoint.distanceM, accuracyM, toleranceM),
    recordedPosition: { lat: recordedPoint.lat, lon: recordedPoint.lon },
    offsetM: recordedPoint.distanceM,
    bearingDeg: normalizeBearingDeg(recordedPoint.bearingDeg + 180),
    height: height && { ...height, accuracyM: height.accuracyM + datumAllowanceM },
    toleranceM,
    accuracyM,
    datumAllowanceM,
    fixCount,
    spreadM,
  };
}
