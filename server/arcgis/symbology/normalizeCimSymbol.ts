import { scaleAlpha, type Color, type MapSymbol } from '@/contract/renderer';

import { cimSymbolSchema, flattenLayers, type CimLayer } from './cimSymbolLayers';
import { EMPTY_SYMBOL, PATTERN_FILL_OPACITY, TRANSPARENT } from './symbolProperties';

const FILL = 'CIMSolidFill';
const STROKE = 'CIMSolidStroke';
const MAX_DOT_LENGTH_PT = 2;
const MIN_LONG_DASH_LENGTH_PT = 10;
const MAX_GRAY_CHANNEL_SPREAD = 16;

function isGray([red, green, blue]: Color): boolean {
  return Math.max(red, green, blue) - Math.min(red, green, blue) <= MAX_GRAY_CHANNEL_SPREAD;
}

/** Selects the layer whose colour identifies the symbol, as opposed to a casing, halo or glyph. */
function findMainLayer(layers: CimLayer[], ...types: string[]): CimLayer | undefined {
  const painted = layers.filter(({ type, color }) => types.includes(type) && color[3] > 0);
  const colored = painted.filter(({ color }) => !isGray(color));
  const candidates = colored.length > 0 ? colored : painted;
  return candidates.find(({ colorLocked }) => !colorLocked) ?? candidates[0];
}

function findPictureUrl(layers: CimLayer[]): string | null {
  return layers.find(({ url }) => url)?.url ?? null;
}

/** A dash template alternates the lengths of marks and gaps. */
function classifyDashes(stroke: CimLayer | undefined): MapSymbol['dashStyle'] {
  const template = stroke?.effects.find(({ dashTemplate }) => dashTemplate)?.dashTemplate ?? [];
  const markLengthsPt = template.filter((lengthPt, index) => index % 2 === 0 && lengthPt > 0);
  const dotCount = markLengthsPt.filter((lengthPt) => lengthPt <= MAX_DOT_LENGTH_PT).length;
  const dashCount = markLengthsPt.length - dotCount;
  if (template.length === 0) return 'solid';
  if (dashCount === 0) return 'dot';
  if (dotCount > 0) return dotCount > dashCount ? 'dashDotDot' : 'dashDot';
  return markLengthsPt[0] >= MIN_LONG_DASH_LENGTH_PT ? 'longDash' : 'dash';
}

/** Classifies the lowest graphic of a marker, which is its background. Rings are closed. */
function classifyShape(layers: CimLayer[]): MapSymbol['shape'] {
  const ring = layers.at(-1)?.markerGraphics[0]?.geometry.rings[0] ?? [];
  const cornerCount = ring.length - 1;
  if (cornerCount === 3) return 'triangle';
  if (cornerCount !== 4) return 'circle';
  const isAxisAligned = ring[0][0] === ring[1][0] || ring[0][1] === ring[1][1];
  return isAxisAligned ? 'square' : 'diamond';
}

function convertPointSymbol(layers: CimLayer[]): MapSymbol | null {
  const allLayers = flattenLayers(layers);
  const sizePx = layers.reduce((maxSizePx, { size }) => Math.max(maxSizePx, size), 0);
  const imageUri = findPictureUrl(allLayers);
  if (imageUri) return { ...EMPTY_SYMBOL, sizePx, imageUri };
  if (!allLayers.some(({ type }) => type === FILL || type === STROKE)) return null;
  const stroke = findMainLayer(allLayers, STROKE);
  return {
    ...EMPTY_SYMBOL,
    color: findMainLayer(allLayers, FILL)?.color ?? TRANSPARENT,
    sizePx,
    outlineColor: stroke?.color ?? null,
    outlineWidthPx: stroke?.width ?? 0,
    shape: classifyShape(layers),
  };
}

function convertLineSymbol(layers: CimLayer[]): MapSymbol | null {
  const stroke = findMainLayer(layers, STROKE);
  if (stroke) {
    const dashStyle = classifyDashes(stroke);
    return { ...EMPTY_SYMBOL, color: stroke.color, sizePx: stroke.width, dashStyle };
  }
  const repeatedMarker = convertPointSymbol(layers);
  return repeatedMarker && { ...repeatedMarker, dashStyle: 'dot' };
}

function convertPolygonSymbol(layers: CimLayer[]): MapSymbol | null {
  if (layers.some(({ type }) => type === 'CIMGradientFill')) return null;
  const stroke = findMainLayer(layers, STROKE);
  const fill = findMainLayer(layers, FILL);
  const patternLayers = flattenLayers(layers.filter(({ type }) => type !== STROKE));
  const patternColor = findMainLayer(patternLayers, FILL, STROKE)?.color ?? TRANSPARENT;
  return {
    ...EMPTY_SYMBOL,
    color: fill?.color ?? scaleAlpha(patternColor, PATTERN_FILL_OPACITY),
    outlineColor: stroke?.color ?? null,
    outlineWidthPx: stroke?.width ?? 0,
    dashStyle: classifyDashes(stroke),
    imageUri: fill ? null : findPictureUrl(patternLayers),
  };
}

/** Reduces a layered CIM symbol to one flat symbol, or returns null when it is unsupported. */
export function normalizeCimSymbol(rawSymbol: unknown): MapSymbol | null {
  const { data: symbol } = cimSymbolSchema.safeParse(rawSymbol);
  if (symbol?.type === 'CIMPointSymbol') return convertPointSymbol(symbol.layers);
  if (symbol?.type === 'CIMLineSymbol') return convertLineSymbol(symbol.layers);
  return symbol?.type === 'CIMPolygonSymbol' ? convertPolygonSymbol(symbol.layers) : null;
}
