import type { Geometry, Position } from '@/contract/geometry';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { Nudge } from '@/domain/positioning/nudge';
import type { PositionFix } from '@/domain/positioning/positionFix';

import type { AsBuiltCheck } from './asBuiltCheck';
import type { AssetRef } from './assetRef';
import type { BoundaryCheck } from './boundaryCheck';
import type { CrossSection } from './crossSection';
import type { GroundDistance } from './groundDistance';
import type { Guidance } from './guidance';
import { getSectionEnds } from './sectionLine';

/** The conditions under which a tool gave its result. */
export interface MeasurementContext {
  /** ISO 8601, UTC. */
  measuredAt: string;
  /** Where the user stood, without the nudge. */
  position: LatLon;
  /** Null when the demo ran from its fallback position. */
  fix: PositionFix | null;
  /** The nudge in force. `isNudgeApplied` tells whether the result includes it. */
  nudge: Nudge;
  isNudgeApplied: boolean;
}

export type MeasurementResult =
  | ({ type: 'guidance'; asset: AssetRef } & Guidance)
  | ({ type: 'asBuilt'; asset: AssetRef } & AsBuiltCheck)
  | ({ type: 'boundary'; asset: AssetRef } & BoundaryCheck)
  | ({ type: 'crossSection' } & CrossSection)
  | ({ type: 'distance'; cameraHeightM: number } & GroundDistance);

export type MeasurementType = MeasurementResult['type'];

/** A tool's result as a report stores it: plain JSON, in metres. */
export type MeasurementRecord = MeasurementResult & MeasurementContext;

function convertToPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

/** Returns the measured positions, for the GIS attachment. */
export function getMeasurementGeometry(record: MeasurementRecord): Geometry {
  switch (record.type) {
    case 'crossSection':
      return {
        type: 'LineString',
        coordinates: getSectionEnds(record.line).map(convertToPosition),
      };
    case 'distance':
      return { type: 'LineString', coordinates: record.points.map(convertToPosition) };
    default:
      return { type: 'Point', coordinates: convertToPosition(record.position) };
  }
}
