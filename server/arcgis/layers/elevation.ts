import { lookup as findCoordinateSystem } from '@esri/proj-codes';
import { z } from 'zod';

import { METERS_PER_UNIT, type Layer, type LengthUnit, type ZMode } from '@/contract/layers';

import type { SpatialReference } from '../features/spatialReference';
import { ignoreInvalid, optionalNumber, optionalText } from '../replySchemas';
import type { LayerDefinition } from './layerDefinition';

/** Covers the spellings of `heightModelInfo`, `elevationInfo` and well-known text. */
const UNIT_PATTERNS: { pattern: RegExp; unit: LengthUnit }[] = [
  { pattern: /^(us-f(oo|ee)t|foot_us)$/i, unit: 'usFt' },
  { pattern: /f(oo|ee)t/i, unit: 'ft' },
  { pattern: /inch/i, unit: 'in' },
  { pattern: /^centimeter/i, unit: 'cm' },
  { pattern: /^millimeter/i, unit: 'mm' },
  { pattern: /^meter/i, unit: 'm' },
];

const elevationInfoSchema = z.object({
  mode: optionalText,
  offset: optionalNumber,
  unit: optionalText,
  /** Replaces the geometry's z. Authors write the expression `0` to ignore z. */
  featureExpressionInfo: ignoreInvalid(z.object({ expression: z.string().trim().min(1) })),
});
type ElevationInfo = z.infer<typeof elevationInfoSchema>;

function findUnit(unitName = 'meters'): LengthUnit | undefined {
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitName))?.unit;
}

function isRelativeMode({ mode }: ElevationInfo): boolean {
  return mode === 'relativeToGround' || mode === 'relativeToScene';
}

/**
 * The app compares an elevation with a receiver's height above sea level. An ellipsoidal height
 * differs from that by the geoid separation, which would be shown as depth, so it is not passed on.
 */
export function hasEllipsoidalHeights(definition: LayerDefinition): boolean {
  return definition.heightModelInfo?.heightModel === 'ellipsoidal';
}

function readZMode(elevationInfo: ElevationInfo, definition: LayerDefinition): ZMode | null {
  const isModeAboutZ = elevationInfo.featureExpressionInfo === undefined;
  if (isModeAboutZ && isRelativeMode(elevationInfo)) return 'relative';
  if (isModeAboutZ && elevationInfo.mode === 'absoluteHeight') return 'elevation';
  return definition.hasZ && definition.heightModelInfo?.heightModel ? 'elevation' : null;
}

/** Most services name their system only by its id, including the State Plane zones in feet. */
function readWkt({ wkt, latestWkid, wkid = latestWkid }: SpatialReference = {}): string {
  if (wkt !== undefined || wkid === undefined) return wkt ?? '';
  return findCoordinateSystem(wkid)?.wkt ?? '';
}

/** Without a vertical system, ArcGIS takes z to be in the unit of the horizontal one. */
function readZUnit({
  heightModelInfo,
  sourceSpatialReference,
  extent,
}: LayerDefinition): LengthUnit {
  const wkt = readWkt(sourceSpatialReference ?? extent?.spatialReference);
  const wktUnitName = [...wkt.matchAll(/UNIT\["(\w+)"/g)].at(-1)?.[1];
  return findUnit(heightModelInfo?.heightUnit ?? wktUnitName) ?? 'm';
}

function readDepthOffsetM(elevationInfo: ElevationInfo): number | null {
  const { offset = 0, unit, featureExpressionInfo } = elevationInfo;
  const offsetUnit = findUnit(unit);
  const isConstant = (featureExpressionInfo?.expression ?? '0') === '0';
  const isBelowGround = isRelativeMode(elevationInfo) && isConstant && offset < 0;
  return isBelowGround && offsetUnit !== undefined ? -offset * METERS_PER_UNIT[offsetUnit] : null;
}

export function normalizeElevation(
  elevationInfoJson: unknown,
  definition: LayerDefinition,
): Pick<Layer, 'hasZ' | 'zMode' | 'zUnit' | 'depthOffsetM'> {
  const elevationInfo = elevationInfoSchema.safeParse(elevationInfoJson).data ?? {};
  const depthOffsetM = readDepthOffsetM(elevationInfo);
  if (hasEllipsoidalHeights(definition))
    return { hasZ: false, zMode: null, zUnit: 'm', depthOffsetM };
  return {
    hasZ: definition.hasZ ?? false,
    zMode: readZMode(elevationInfo, definition),
    zUnit: readZUnit(definition),
    depthOffsetM,
  };
}
