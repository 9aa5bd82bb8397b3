import type { Color, MapSymbol } from '@/contract/renderer';
import { clamp } from '@/domain/math/numberRange';
import { getDisplayColor, getOutlineColor } from '@/domain/symbology/colors';
import { DASH_PATTERNS } from '@/domain/symbology/dashPatterns';

export const DASH_STYLES = Object.keys(DASH_PATTERNS);
export const MARKER_SHAPES: MapSymbol['shape'][] = [
  'circle',
  'square',
  'diamond',
  'triangle',
  'cross',
  'x',
];

/** Widths are stored in one byte, in fractions of a pixel. */
export const WIDTH_STEPS_PER_PX = 8;

/** A line that is faint on a white basemap would be invisible over a street. */
const MIN_STROKE_ALPHA = 96;

/** Without a recorded diameter, a heavier line symbol is a thicker tube. */
const TUBE_RADIUS_PER_PX_M = 0.025;
const MIN_TUBE_RADIUS_M = 0.05;
const MAX_TUBE_RADIUS_M = 0.15;

export interface PackedStroke {
  color: number;
  /** Alpha, width and dash style. */
  style: number;
  defaultRadiusM: number;
}

function clampByte(value: number): number {
  return clamp(Math.round(value), 0, 255);
}

/** Three bytes fit exactly in a float32. `unpackBytes` in the shaders reverses this. */
export function packBytes(first: number, second: number, third: number): number {
  return (clampByte(first) << 16) | (clampByte(second) << 8) | clampByte(third);
}

export function unpackBytes(packedValue: number): [number, number, number] {
  return [packedValue >> 16, (packedValue >> 8) & 255, packedValue & 255];
}

export function packColor(color: Color): number {
  return packBytes(color[0], color[1], color[2]);
}

function packStrokeStyle(color: Color, widthPx: number, { dashStyle }: MapSymbol): number {
  const alpha = Math.max(color[3], MIN_STROKE_ALPHA);
  return packBytes(alpha, widthPx * WIDTH_STEPS_PER_PX, DASH_STYLES.indexOf(dashStyle));
}

export function isStrokeOpaque({ style }: PackedStroke): boolean {
  const [alpha, , dashStyleIndex] = unpackBytes(style);
  return alpha === 255 && DASH_STYLES[dashStyleIndex] === 'solid';
}

export function packLine(symbol: MapSymbol): PackedStroke {
  const radiusM = symbol.sizePx * TUBE_RADIUS_PER_PX_M;
  return {
    color: packColor(getDisplayColor(symbol)),
    style: packStrokeStyle(symbol.color, symbol.sizePx, symbol),
    defaultRadiusM: clamp(radiusM, MIN_TUBE_RADIUS_M, MAX_TUBE_RADIUS_M),
  };
}

/** A polygon always has a boundary, in its fill colour when the symbol has no outline. */
export function packBoundary(symbol: MapSymbol): PackedStroke {
  const color = getOutlineColor(symbol) ?? getDisplayColor(symbol);
  return {
    color: packColor(color),
    style: packStrokeStyle(color, symbol.outlineWidthPx, symbol),
    defaultRadiusM: 0,
  };
}
