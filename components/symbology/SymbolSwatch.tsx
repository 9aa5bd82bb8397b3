import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Image, Path, Rect, type PathProps } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { GeometryType } from '@/contract/layers';
import type { MapSymbol } from '@/contract/renderer';
import { clamp } from '@/domain/math/numberRange';
import {
  formatCssColor,
  getDisplayColor,
  getOutlineColor,
  isWhite,
} from '@/domain/symbology/colors';
import { DASH_PATTERNS } from '@/domain/symbology/dashPatterns';

interface SymbolSwatchProps {
  symbol: MapSymbol;
  /** Null is drawn as a line. */
  geometryType: GeometryType | null;
  sizePx?: number;
}

interface ShapeProps {
  symbol: MapSymbol;
}

// All shapes are drawn in a view box of 32 by 32 units.
const MARKER_PATHS: Record<MapSymbol['shape'], string> = {
  circle: 'M3 16a13 13 0 1 0 26 0a13 13 0 1 0-26 0Z',
  square: 'M5 5H27V27H5Z',
  diamond: 'M16 2L30 16L16 30L2 16Z',
  triangle: 'M16 3L30 28H2Z',
  cross: 'M13 3h6v10h10v6H19v10h-6V19H3v-6h10Z',
  x: 'M4 8l4-4l8 8l8-8l4 4l-8 8l8 8l-4 4l-8-8l-8 8l-4-4l8-8Z',
};

/** Dashes do not follow the line's width here, so that a whole pattern fits in the swatch. */
const DASH_UNIT = 1.7;

function getDashArray({ dashStyle }: MapSymbol): number[] | undefined {
  if (dashStyle === 'solid') return undefined;
  return DASH_PATTERNS[dashStyle].map((length) => length * DASH_UNIT);
}

function getOutlineProps(symbol: MapSymbol): PathProps {
  const outlineColor = getOutlineColor(symbol);
  if (!outlineColor) return {};
  return { stroke: formatCssColor(outlineColor), strokeWidth: clamp(symbol.outlineWidthPx, 1, 4) };
}

function LineShape({ symbol }: ShapeProps): ReactElement {
  const isSolid = symbol.dashStyle === 'solid';
  return (
    <Path
      d={isSolid ? 'M5 16H27' : 'M1 16H31'}
      stroke={formatCssColor(symbol.color)}
      strokeWidth={clamp(symbol.sizePx * 2, 3, isSolid ? 10 : 4)}
      strokeLinecap={isSolid ? 'round' : 'butt'}
      strokeDasharray={getDashArray(symbol)}
    />
  );
}

function AreaShape({ symbol }: ShapeProps): ReactElement {
  return (
    <Path
      d="M7 4H25Q30 4 30 9V23Q30 28 25 28H7Q2 28 2 23V9Q2 4 7 4Z"
      fill={formatCssColor(symbol.color)}
      strokeDasharray={getDashArray(symbol)}
      {...getOutlineProps(symbol)}
    />
  );
}

function MarkerShape({ symbol }: ShapeProps): ReactElement {
  const size = clamp(12 + symbol.sizePx * 0.8, 14, 32);
  const margin = (32 - size) / 2;
  if (symbol.imageUri) {
    return (
      <Image href={{ uri: symbol.imageUri }} x={margin} y={margin} width={size} height={size} />
    );
  }
  return (
    <Path
      d={MARKER_PATHS[symbol.shape]}
      transform={`translate(${margin} ${margin}) scale(${size / 32})`}
      fill={formatCssColor(symbol.color)}
      strokeLinejoin="round"
      {...getOutlineProps(symbol)}
    />
  );
}

const SHAPES = { point: MarkerShape, polyline: LineShape, polygon: AreaShape };

/** A decorative sample of a symbol. The text beside it carries the accessible name. */
export function SymbolSwatch({
  symbol,
  geometryType,
  sizePx = 32,
}: SymbolSwatchProps): ReactElement {
  const Shape = SHAPES[geometryType ?? 'polyline'];
  const needsBackdrop = isWhite(getDisplayColor(symbol));
  return (
    <View aria-hidden>
      <Svg width={sizePx} height={sizePx} viewBox="0 0 32 32">
        {needsBackdrop && <Rect width={32} height={32} rx={6} fill={COLORS.header} />}
        <Shape symbol={symbol} />
      </Svg>
    </View>
  );
}
