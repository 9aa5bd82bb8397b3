import { z } from 'zod';

import type { GeometryType } from '@/contract/layers';
import { scaleAlpha, type MapSymbol } from '@/contract/renderer';

import { normalizeCimSymbol } from './normalizeCimSymbol';
import { colorSchema, EMPTY_SYMBOL, PATTERN_FILL_OPACITY, sizePxSchema } from './symbolProperties';

const DEFAULT_LINE_WIDTH_PX = 1;
const DEFAULT_MARKER_SIZE_PX = 16;

const DASH_STYLES = new Map<string, MapSymbol['dashStyle']>([
  ['esriSLSDash', 'dash'],
  ['esriSLSShortDash', 'dash'],
  ['esriSLSDot', 'dot'],
  ['esriSLSShortDot', 'dot'],
  ['esriSLSDashDot', 'dashDot'],
  ['esriSLSShortDashDot', 'dashDot'],
  ['esriSLSLongDashDot', 'dashDot'],
  ['esriSLSDashDotDot', 'dashDotDot'],
  ['esriSLSShortDashDotDot', 'dashDotDot'],
  ['esriSLSLongDash', 'longDash'],
]);

const MARKER_SHAPES = new Map<string, MapSymbol['shape']>([
  ['esriSMSSquare', 'square'],
  ['esriSMSDiamond', 'diamond'],
  ['esriSMSTriangle', 'triangle'],
  ['esriSMSCross', 'cross'],
  ['esriSMSX', 'x'],
]);

const paintProperties = { color: colorSchema, style: z.string().catch('') };
const lineSchema = z.object({
  ...paintProperties,
  width: sizePxSchema.catch(DEFAULT_LINE_WIDTH_PX),
});
const outline = lineSchema.nullish();
const markerSize = sizePxSchema.catch(DEFAULT_MARKER_SIZE_PX);

const esriSymbolSchema = z.discriminatedUnion('type', [
  lineSchema.extend({ type: z.literal('esriSLS') }),
  z.object({ type: z.literal('esriSFS'), ...paintProperties, outline }),
  z.object({ type: z.literal('esriSMS'), ...paintProperties, outline, size: markerSize }),
  z.object({
    type: z.enum(['esriPMS', 'esriPFS']),
    url: z.string().nullish(),
    imageData: z.string().nullish(),
    width: markerSize,
    height: markerSize,
    outline,
  }),
  z.object({ type: z.literal('CIMSymbolReference'), symbol: z.unknown() }),
]);
type EsriSymbol = z.infer<typeof esriSymbolSchema>;

function convertLine(line: z.infer<typeof outline>): MapSymbol {
  if (!line || line.style === 'esriSLSNull') return EMPTY_SYMBOL;
  const dashStyle = DASH_STYLES.get(line.style) ?? 'solid';
  return { ...EMPTY_SYMBOL, color: line.color, sizePx: line.width, dashStyle };
}

function convertLineToOutline({ color, sizePx, dashStyle }: MapSymbol): MapSymbol {
  if (color[3] === 0) return EMPTY_SYMBOL;
  return { ...EMPTY_SYMBOL, outlineColor: color, outlineWidthPx: sizePx, dashStyle };
}

function getFillOpacity(style: string): number {
  if (style === 'esriSFSNull') return 0;
  return style === 'esriSFSSolid' || style === '' ? 1 : PATTERN_FILL_OPACITY;
}

function convertMarker(marker: Extract<EsriSymbol, { type: 'esriSMS' }>): MapSymbol {
  const { outlineColor, outlineWidthPx } = convertLineToOutline(convertLine(marker.outline));
  const shape = MARKER_SHAPES.get(marker.style) ?? 'circle';
  // A cross has no interior, so ArcGIS draws it in its outline's colour.
  const isCross = shape === 'cross' || shape === 'x';
  const color = isCross && outlineColor ? outlineColor : marker.color;
  return { ...EMPTY_SYMBOL, color, sizePx: marker.size, outlineColor, outlineWidthPx, shape };
}

function convertSymbol(symbol: EsriSymbol, geometryType: GeometryType | null): MapSymbol | null {
  switch (symbol.type) {
    case 'esriSLS': {
      const line = convertLine(symbol);
      return geometryType === 'polygon' ? convertLineToOutline(line) : line;
    }
    case 'esriSFS': {
      const color = scaleAlpha(symbol.color, getFillOpacity(symbol.style));
      return { ...convertLineToOutline(convertLine(symbol.outline)), color };
    }
    case 'esriSMS':
      return convertMarker(symbol);
    case 'esriPMS':
    case 'esriPFS': {
      const imageUri = symbol.imageData ? `data:;base64,${symbol.imageData}` : symbol.url;
      if (!imageUri) return null;
      const sizePx = Math.max(symbol.width, symbol.height);
      return { ...convertLineToOutline(convertLine(symbol.outline)), sizePx, imageUri };
    }
    case 'CIMSymbolReference':
      return normalizeCimSymbol(symbol.symbol);
  }
}

/**
 * Returns null for a malformed or unsupported symbol. The `imageUri` of a picture symbol is still
 * the author's URL or data URI, which `embedPictures` replaces.
 */
export function normalizeSymbol(
  rawSymbol: unknown,
  geometryType: GeometryType | null,
): MapSymbol | null {
  const { data: symbol } = esriSymbolSchema.safeParse(rawSymbol);
  return symbol ? convertSymbol(symbol, geometryType) : null;
}
