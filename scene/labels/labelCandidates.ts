import { Line3, Vector3 } from 'three';

import { listPaths, type Position } from '@/contract/geometry';
import type { Color } from '@/contract/renderer';
import { describeDepth } from '@/domain/depth/describeDepth';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import { MIN_METERS_PER_DEGREE } from '@/domain/geometry/featureBounds';
import { interpolateZ } from '@/domain/geometry/geometryPoints';
import { getGeometryType } from '@/domain/geometry/geometryType';
import { getFeatureKey, type LayerData, type LayerFeature } from '@/domain/layers/layerData';
import { isLayerDrawn } from '@/domain/layers/mapLayer';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import { getDisplayColor } from '@/domain/symbology/colors';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import { packLine } from '../buffers/packSymbol';

/** A ground position on a feature at which its label can stand. */
export interface LabelAnchor {
  position: Vector3;
  /** The feature's raw z there. */
  z: number | null;
  distanceM: number;
}

interface NearbySegment {
  start: Position;
  end: Position;
  /** On the ground, in the scene's frame. */
  trace: Line3;
}

export interface LabelCandidate extends LayerFeature {
  key: string;
  /** Equal for assets whose labels have the same title and colour. */
  kind: string;
  color: Color;
  tubeRadiusM: number;
  /** Those within `LABEL_RANGE_M` of the user. */
  segments: NearbySegment[];
  /** On the ground. */
  nearestPosition: Vector3;
  /** At the nearest point; 0 for a polygon. */
  centerDepthM: number;
  /** The best first. */
  anchors: LabelAnchor[];
}

export const LABEL_RANGE_M = 20;
const LABEL_RANGE_DEG = LABEL_RANGE_M / MIN_METERS_PER_DEGREE;
const CANDIDATE_COUNT = 32;
/** The ground that the user works on, where the pipes are furthest apart on the screen. */
const PREFERRED_DISTANCE_M = 3;
const BUNDLE_WIDTH_M = 1;
const MIN_ANCHOR_SPACING_M = 0.3;
/** Anchors thin out with distance, as the ground does on the screen. */
const ANCHOR_SPACING_RATIO = 0.15;

const scratchVector = new Vector3();

export function projectPosition(position: Position, frame: LocalFrame): Vector3 {
  const { eastM, northM } = frame.convertToEnu({ lat: position[1], lon: position[0] });
  return new Vector3(eastM, northM, 0);
}

function listNearbySegments(
  path: Position[],
  frame: LocalFrame,
  user: Vector3,
  userLat: number,
): NearbySegment[] {
  const segments: NearbySegment[] = [];
  const minLat = userLat - LABEL_RANGE_DEG;
  const maxLat = userLat + LABEL_RANGE_DEG;
  for (let index = 1; index < path.length; index++) {
    const start = path[index - 1];
    const end = path[index];
    if ((start[1] < minLat && end[1] < minLat) || (start[1] > maxLat && end[1] > maxLat)) continue;
    const trace = new Line3(projectPosition(start, frame), projectPosition(end, frame));
    if (trace.start.equals(trace.end)) continue;
    const distanceM = trace.closestPointToPoint(user, true, scratchVector).distanceTo(user);
    if (distanceM <= LABEL_RANGE_M) segments.push({ start, end, trace });
  }
  return segments;
}

function sampleSegments(segments: NearbySegment[], user: Vector3): LabelAnchor[] {
  const anchors: LabelAnchor[] = [];
  let alongM = 0;
  for (const { start, end, trace } of segments) {
    const lengthM = trace.distance();
    const nearestM = trace.closestPointToPointParameter(user, true) * lengthM;
    alongM = Math.max(alongM, nearestM - LABEL_RANGE_M, 0);
    while (alongM <= Math.min(lengthM, nearestM + LABEL_RANGE_M)) {
      const position = trace.at(alongM / lengthM, new Vector3());
      const distanceM = position.distanceTo(user);
      const z = interpolateZ(start, end, alongM / lengthM);
      if (distanceM <= LABEL_RANGE_M) anchors.push({ position, z, distanceM });
      alongM += Math.max(MIN_ANCHOR_SPACING_M, distanceM * ANCHOR_SPACING_RATIO);
    }
    alongM -= lengthM;
  }
  return anchors;
}

function rankAnchor({ distanceM }: LabelAnchor): number {
  return Math.abs(distanceM - PREFERRED_DISTANCE_M);
}

/** Returns the drawn features nearest to `user`, a ground position in `frame`, nearest first. */
export function findLabelCandidates(
  layers: readonly LayerData[],
  frame: LocalFrame,
  user: Vector3,
  groundPoint: GroundPoint | null,
): LabelCandidate[] {
  const drawnLayers = layers.filter(({ layer }) => isLayerDrawn(layer));
  const userPosition = frame.convertToGeodetic({ eastM: user.x, northM: user.y, upM: 0 });
  // The search ranks a polygon around the user first, however far away its boundary is.
  const nearestFeatures = findNearestFeatures(drawnLayers, userPosition, CANDIDATE_COUNT).sort(
    (first, second) => first.nearestPoint.distanceM - second.nearestPoint.distanceM,
  );

  return nearestFeatures.map((nearestFeature) => {
    const { layer, feature, nearestPoint } = nearestFeature;
    const { lat, lon, z, distanceM } = nearestPoint;
    const isPolygon = getGeometryType(feature.geometry) === 'polygon';
    const symbol = createSymbolResolver(layer.renderer)(feature.attributes);
    const color = getDisplayColor(symbol);
    const { centerDepthM, diameterM } = describeDepth(layer, feature, nearestPoint, groundPoint);
    const segments = listPaths(feature.geometry).flatMap((path) =>
      listNearbySegments(path, frame, user, userPosition.lat),
    );
    const nearestPosition = projectPosition([lon, lat], frame);
    const anchors = sampleSegments(segments, user)
      .concat({ position: nearestPosition, z, distanceM })
      .sort((first, second) => rankAnchor(first) - rankAnchor(second));
    return {
      layer,
      feature,
      key: getFeatureKey(nearestFeature),
      kind: `${layer.name}:${color.join()}`,
      color,
      tubeRadiusM: diameterM === null ? packLine(symbol).defaultRadiusM : diameterM / 2,
      segments,
      nearestPosition,
      centerDepthM: isPolygon ? 0 : centerDepthM,
      anchors,
    };
  });
}

function getCoverM({ centerDepthM, tubeRadiusM }: LabelCandidate): number {
  return centerDepthM - tubeRadiusM;
}

/** One label is read for a whole bundle of one kind, so the bundle's shallowest member comes first. */
export function orderForLabeling(candidates: LabelCandidate[]): LabelCandidate[] {
  function findShallowestInBundle(candidate: LabelCandidate): LabelCandidate {
    return candidates
      .filter(({ kind }) => kind === candidate.kind)
      .filter(
        ({ nearestPosition }) =>
          nearestPosition.distanceTo(candidate.nearestPosition) <= BUNDLE_WIDTH_M,
      )
      .reduce((best, other) => (getCoverM(other) < getCoverM(best) ? other : best), candidate);
  }

  return [
    ...new Set(candidates.flatMap((candidate) => [findShallowestInBundle(candidate), candidate])),
  ];
}
