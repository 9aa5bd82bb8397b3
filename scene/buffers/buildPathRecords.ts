import type { Feature } from '@/contract/features';
import type { MapSymbol } from '@/contract/renderer';
import { computeCenterOffsetM } from '@/domain/depth/depthRules';
import {
  createLengthReader,
  DEPTH_RANGE_M,
  DIAMETER_RANGE_M,
} from '@/domain/depth/readLengthAttribute';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import type { BuildSettings } from './buildSettings';
import type { GroundProjector } from './groundProjector';
import type { PathGroup } from './groupPaths';
import { createHeightWriter } from './heightWriter';
import { isStrokeOpaque, type PackedStroke } from './packSymbol';
import { FIELD_OFFSETS, HEIGHT_KIND, PATH_PADDING_COUNT, PATH_STRIDE } from './vertexLayouts';

export interface PathRecords {
  /** In `PATH_LAYOUT`. */
  records: Float32Array;
  /** The offset of each path's last record. */
  lastOffsets: Int32Array;
  /** The lowest height in `records`, or 0. */
  minHeightM: number;
  maxRadiusM: number;
  /** False when any path is dashed or translucent, or has a depth that can be assumed. */
  isOpaque: boolean;
}

/** Keeps the distance along a path positive after a vertical or zero-length segment. */
const MIN_SEGMENT_LENGTH_M = 0.001;

/** This is the hot loop of a load. Hermes does not inline calls, so it is one function. */
export function buildPathRecords(
  { paths, featureIndices, vertexCount }: PathGroup,
  features: readonly Feature[],
  settings: BuildSettings,
  projectPosition: GroundProjector,
  packStroke: (symbol: MapSymbol) => PackedStroke,
): PathRecords {
  const recordCount = vertexCount === 0 ? 0 : vertexCount + PATH_PADDING_COUNT;
  const records = new Float32Array(recordCount * PATH_STRIDE);
  const lastOffsets = new Int32Array(paths.length);
  const resolveSymbol = createSymbolResolver(settings.renderer);
  const readDepthM = createLengthReader(settings, settings.depthField, DEPTH_RANGE_M);
  const readDiameterM = createLengthReader(settings, settings.diameterField, DIAMETER_RANGE_M);
  const writeHeight = createHeightWriter(records, settings);
  const strokesBySymbol = new Map<MapSymbol, PackedStroke>();
  const { sqrt } = Math;
  let nextOffset = PATH_STRIDE;
  let minHeightM = 0;
  let maxRadiusM = 0;
  let isOpaque = true;

  for (let pathIndex = 0; pathIndex < paths.length; pathIndex++) {
    const path = paths[pathIndex];
    const featureIndex = featureIndices[pathIndex];
    const { attributes } = features[featureIndex];
    const symbol = resolveSymbol(attributes);
    let stroke = strokesBySymbol.get(symbol);
    if (!stroke) {
      stroke = packStroke(symbol);
      strokesBySymbol.set(symbol, stroke);
      isOpaque &&= isStrokeOpaque(stroke);
    }
    const { color, style, defaultRadiusM } = stroke;
    const fieldDepthM = readDepthM(attributes);
    const diameterM = readDiameterM(attributes);
    const radiusM = diameterM === null ? defaultRadiusM : diameterM / 2;
    const centerOffsetM = computeCenterOffsetM(settings.depthReference, diameterM);
    const heightWithoutZM = fieldDepthM === null ? 0 : centerOffsetM - fieldDepthM;
    const kindWithoutZ = fieldDepthM === null ? HEIGHT_KIND.assumed : HEIGHT_KIND.relative;
    if (heightWithoutZM < minHeightM) minHeightM = heightWithoutZM;
    if (radiusM > maxRadiusM) maxRadiusM = radiusM;
    let alongM = 0;
    let previousEastM = 0;
    let previousNorthM = 0;

    for (let index = 0, { length } = path; index < length; index++) {
      const position = path[index];
      const offset = nextOffset;
      projectPosition(position, records, offset);
      const eastM = records[nextOffset++];
      const northM = records[nextOffset++];
      if (index > 0) {
        const deltaEastM = eastM - previousEastM;
        const deltaNorthM = northM - previousNorthM;
        alongM += sqrt(deltaEastM * deltaEastM + deltaNorthM * deltaNorthM) || MIN_SEGMENT_LENGTH_M;
      }
      previousEastM = eastM;
      previousNorthM = northM;
      records[nextOffset++] = heightWithoutZM;
      records[nextOffset++] = kindWithoutZ;
      records[nextOffset++] = color;
      records[nextOffset++] = style;
      records[nextOffset++] = radiusM;
      records[nextOffset++] = featureIndex;
      records[nextOffset++] = alongM;
      if (position.length > 2) {
        writeHeight(offset, position[2], fieldDepthM, centerOffsetM);
        minHeightM = Math.min(minHeightM, records[offset + FIELD_OFFSETS.heightM]);
        isOpaque &&= records[offset + FIELD_OFFSETS.heightKind] === HEIGHT_KIND.relative;
      } else if (fieldDepthM === null) {
        isOpaque = false;
      }
    }
    lastOffsets[pathIndex] = nextOffset - PATH_STRIDE;
  }
  return { records, lastOffsets, minHeightM, maxRadiusM, isOpaque };
}
