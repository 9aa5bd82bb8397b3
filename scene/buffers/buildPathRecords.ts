import type { Feature } from '@/contract/features';
import type { MapSymbol } from '@/contract/renderer';
import { computeCenterOffsetM } from '@/domain/depth/depthRules';
import {
  createLengthReader,
  DEPTH_RANGE_M,
  DIAMETER_RANGE_M,
} from '@/domain/depth/readLengthAttribute';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import type { BuildSettings } from './buildSettings';
import type { PathGroup } from './groupPaths';
import { createHeightWriter } from './heightWriter';
import type { PackedStroke } from './packSymbol';
import { ALONG_OFFSET, FIELD_OFFSETS, PATH_PADDING_COUNT, PATH_STRIDE } from './vertexLayouts';

/** Keeps the distance along a path positive after a vertical or zero-length segment. */
const MIN_SEGMENT_LENGTH_M = 0.001;

/** Writes the lines or rings of `group` in `PATH_LAYOUT`. */
export function buildPathRecords(
  group: PathGroup,
  features: readonly Feature[],
  settings: BuildSettings,
  { writeEnu }: LocalFrame,
  packStroke: (symbol: MapSymbol) => PackedStroke,
): Float32Array {
  if (group.vertexCount === 0) return new Float32Array(0);
  const { paths, featureIndices } = group;
  const records = new Float32Array((group.vertexCount + PATH_PADDING_COUNT) * PATH_STRIDE);
  const resolveSymbol = createSymbolResolver(settings.renderer);
  const readDepthM = createLengthReader(settings, settings.depthField, DEPTH_RANGE_M);
  const readDiameterM = createLengthReader(settings, settings.diameterField, DIAMETER_RANGE_M);
  const writeHeight = createHeightWriter(records, settings);
  const strokesBySymbol = new Map<MapSymbol, PackedStroke>();
  const enu = { eastM: 0, northM: 0, upM: 0 };
  const { sqrt } = Math;
  let offset = PATH_STRIDE;

  for (let pathIndex = 0; pathIndex < paths.length; pathIndex++) {
    const path = paths[pathIndex];
    const featureIndex = featureIndices[pathIndex];
    const { attributes } = features[featureIndex];
    const symbol = resolveSymbol(attributes);
    let stroke = strokesBySymbol.get(symbol);
    if (!stroke) {
      stroke = packStroke(symbol);
      strokesBySymbol.set(symbol, stroke);
    }
    const { color, style, defaultRadiusM } = stroke;
    const fieldDepthM = readDepthM(attributes);
    const diameterM = readDiameterM(attributes);
    const radiusM = diameterM === null ? defaultRadiusM : diameterM / 2;
    const centerOffsetM = computeCenterOffsetM(settings.depthReference, diameterM);
    let alongM = 0;
    let previousEastM = 0;
    let previousNorthM = 0;

    for (let index = 0; index < path.length; index++, offset += PATH_STRIDE) {
      const position = path[index];
      writeEnu(position[1], position[0], 0, enu);
      const { eastM, northM } = enu;
      if (index > 0) {
        const deltaEastM = eastM - previousEastM;
        const deltaNorthM = northM - previousNorthM;
        alongM += sqrt(deltaEastM * deltaEastM + deltaNorthM * deltaNorthM) || MIN_SEGMENT_LENGTH_M;
      }
      previousEastM = eastM;
      previousNorthM = northM;
      records[offset] = eastM;
      records[offset + FIELD_OFFSETS.northM] = northM;
      records[offset + FIELD_OFFSETS.color] = color;
      records[offset + FIELD_OFFSETS.style] = style;
      records[offset + FIELD_OFFSETS.radiusM] = radiusM;
      records[offset + FIELD_OFFSETS.featureIndex] = featureIndex;
      records[offset + ALONG_OFFSET] = alongM;
      const z = position.length > 2 ? position[2] : 0;
      if (z !== 0 || fieldDepthM !== null) writeHeight(offset, z, fieldDepthM, centerOffsetM);
    }
  }
  return records;
}
