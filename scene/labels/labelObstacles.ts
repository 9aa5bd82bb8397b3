import { Vector3 } from 'three';

import type { Position } from '@/contract/geometry';
import { describeDepth } from '@/domain/depth/describeDepth';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import { getGeometryType } from '@/domain/geometry/geometryType';
import { getFeatureKey, type LayerData } from '@/domain/layers/layerData';
import { isLayerDrawn } from '@/domain/layers/mapLayer';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';
import { clamp } from '@/domain/math/numberRange';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import { getDefaultRimDiameterM } from '../buffers/buildPointRecords';
import { PIN_SIZE_RANGE_PX } from '../shaders/markerShaders';
import { LABEL_RANGE_M, projectPosition, type LabelCandidate } from './labelCandidates';

/** One segment of a tube, at the depth at which it is drawn. */
export interface TubeObstacle {
  kind: LabelCandidate['kind'];
  centerDepthM: LabelCandidate['centerDepthM'];
  start: Vector3;
  end: Vector3;
  radiusM: number;
}

export interface PointObstacle {
  key: LabelCandidate['key'];
  position: Vector3;
  pinSizePx: number;
  rimRadiusM: number;
}

/** What labels keep clear of, in the scene's frame. */
export interface LabelObstacles {
  tubes: TubeObstacle[];
  points: PointObstacle[];
}

const MAX_POINT_COUNT = 16;

export function listTubeObstacles(
  candidate: LabelCandidate,
  groundPoint: GroundPoint | null,
): TubeObstacle[] {
  const { layer, feature, kind, segments, centerDepthM, tubeRadiusM } = candidate;
  if (getGeometryType(feature.geometry) !== 'polyline') return [];

  function getHeightM([lon, lat, z]: Position): number {
    if (z === undefined) return -centerDepthM;
    return -describeDepth(layer, feature, { lat, lon, z }, groundPoint).centerDepthM;
  }

  return segments.map(({ start, end, trace }) => ({
    kind,
    centerDepthM,
    start: new Vector3(trace.start.x, trace.start.y, getHeightM(start)),
    end: new Vector3(trace.end.x, trace.end.y, getHeightM(end)),
    radiusM: tubeRadiusM,
  }));
}

/** Points have their own search, because on a congested site every candidate can be a pipe. */
export function findPointObstacles(
  layers: readonly LayerData[],
  frame: LocalFrame,
  user: Vector3,
): PointObstacle[] {
  const pointLayers = layers.filter(
    ({ layer }) => layer.geometryType === 'point' && isLayerDrawn(layer),
  );
  const userPosition = frame.convertToGeodetic({ eastM: user.x, northM: user.y, upM: 0 });
  const points = findNearestFeatures(pointLayers, userPosition, MAX_POINT_COUNT, LABEL_RANGE_M);
  return points.map((point) => {
    const { layer, feature, nearestPoint } = point;
    const { sizePx } = createSymbolResolver(layer.renderer)(feature.attributes);
    const { diameterM } = describeDepth(layer, feature, nearestPoint, null);
    return {
      key: getFeatureKey(point),
      position: projectPosition([nearestPoint.lon, nearestPoint.lat], frame),
      pinSizePx: clamp(sizePx, PIN_SIZE_RANGE_PX.min, PIN_SIZE_RANGE_PX.max),
      rimRadiusM: (diameterM ?? getDefaultRimDiameterM(layer.name)) / 2,
    };
  });
}
