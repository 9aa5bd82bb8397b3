import type { Feature } from '@/contract/features';
import type { MapSymbol } from '@/contract/renderer';
import {
  createLengthReader,
  DEPTH_RANGE_M,
  DIAMETER_RANGE_M,
} from '@/domain/depth/readLengthAttribute';
import { getDisplayColor, getOutlineColor } from '@/domain/symbology/colors';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import type { BuildSettings } from './buildSettings';
import type { GroundProjector } from './groundProjector';
import type { PathGroup } from './groupPaths';
import { createHeightWriter } from './heightWriter';
import { MARKER_SHAPES, packBytes, packColor, WIDTH_STEPS_PER_PX } from './packSymbol';
import type { AtlasBuilder } from './pictureAtlas';
import { FIELD_OFFSETS, POINT_LAYOUT, POINT_STRIDE } from './vertexLayouts';

/** Without a recorded diameter, the layer's name selects a chamber or a valve box. */
const CHAMBER_NAME_PATTERN = /man\s?hole|maintenance.hole|chamber|vault|basin/i;
const CHAMBER_DIAMETER_M = 0.9;
const VALVE_BOX_DIAMETER_M = 0.3;

export function getDefaultRimDiameterM(layerName: string): number {
  return CHAMBER_NAME_PATTERN.test(layerName) ? CHAMBER_DIAMETER_M : VALVE_BOX_DIAMETER_M;
}

/** Returns a record with the fields that depend only on the symbol. */
function createSymbolRecord(symbol: MapSymbol, atlasBuilder: AtlasBuilder): Float32Array {
  const { color, sizePx, shape, outlineWidthPx, imageUri } = symbol;
  const picture = imageUri === null ? null : atlasBuilder.addPicture(imageUri);
  const outlineColor = getOutlineColor(symbol) ?? color;
  const outlineWidth = outlineWidthPx * WIDTH_STEPS_PER_PX;
  const outlineStyle = packBytes(outlineColor[3], outlineWidth, picture?.sizePx ?? 0);
  const record = new Float32Array(POINT_STRIDE);
  record[FIELD_OFFSETS.color] = packColor(getDisplayColor(symbol));
  record[FIELD_OFFSETS.style] = packBytes(color[3], sizePx, MARKER_SHAPES.indexOf(shape));
  record.set(
    [packColor(color), packColor(outlineColor), outlineStyle, picture?.index ?? -1],
    POINT_LAYOUT.attributes.marker[0],
  );
  return record;
}

/** Writes the points of `group` in `POINT_LAYOUT`. */
export function buildPointRecords(
  { paths, featureIndices }: PathGroup,
  features: readonly Feature[],
  settings: BuildSettings,
  projectPosition: GroundProjector,
  atlasBuilder: AtlasBuilder,
): Float32Array {
  const records = new Float32Array(paths.length * POINT_STRIDE);
  if (paths.length === 0) return records;
  const resolveSymbol = createSymbolResolver(settings.renderer);
  const readDepthM = createLengthReader(settings, settings.depthField, DEPTH_RANGE_M);
  const readDiameterM = createLengthReader(settings, settings.diameterField, DIAMETER_RANGE_M);
  const writeHeight = createHeightWriter(records, settings);
  const defaultDiameterM = getDefaultRimDiameterM(settings.name);
  const recordsBySymbol = new Map<MapSymbol, Float32Array>();

  for (let index = 0; index < paths.length; index++) {
    const position = paths[index][0];
    const { attributes } = features[featureIndices[index]];
    const symbol = resolveSymbol(attributes);
    const symbolRecord = recordsBySymbol.get(symbol) ?? createSymbolRecord(symbol, atlasBuilder);
    recordsBySymbol.set(symbol, symbolRecord);
    const offset = index * POINT_STRIDE;
    records.set(symbolRecord, offset);
    projectPosition(position, records, offset);
    records[offset + FIELD_OFFSETS.radiusM] = (readDiameterM(attributes) ?? defaultDiameterM) / 2;
    records[offset + FIELD_OFFSETS.featureIndex] = featureIndices[index];
    writeHeight(offset, position[2] ?? 0, readDepthM(attributes), 0);
  }
  return records;
}
