import { FALLBACK_SYMBOL, type Color, type MapSymbol } from '@/contract/renderer';

/** Authors use a fill of up to 2% alpha to keep an outline-only symbol clickable. */
const MIN_VISIBLE_ALPHA = 6;
const MIN_WHITE_CHANNEL = 240;

function isColorVisible(color: Color): boolean {
  return color[3] >= MIN_VISIBLE_ALPHA;
}

export function areColorsEqual(first: Color, second: Color): boolean {
  return first.every((channel, index) => channel === second[index]);
}

export function isWhite(color: Color): boolean {
  return Math.min(color[0], color[1], color[2]) >= MIN_WHITE_CHANNEL;
}

/** Returns null when the symbol draws no outline. */
export function getOutlineColor({ outlineColor, outlineWidthPx }: MapSymbol): Color | null {
  return outlineColor && outlineWidthPx > 0 && isColorVisible(outlineColor) ? outlineColor : null;
}

export function isSymbolVisible(symbol: MapSymbol): boolean {
  return isColorVisible(symbol.color) || getOutlineColor(symbol) !== null;
}

function selectIdentifyingColor(symbol: MapSymbol): Color {
  const outlineColor = getOutlineColor(symbol);
  if (!isColorVisible(symbol.color)) return outlineColor ?? FALLBACK_SYMBOL.color;
  return isWhite(symbol.color) && outlineColor ? outlineColor : symbol.color;
}

/**
 * Returns the opaque colour that stands for a symbol: its own colour, or its outline's when the
 * fill is absent or white. A picture marker's `color` is the dominant colour of its picture.
 */
export function getDisplayColor(symbol: MapSymbol): Color {
  const color = selectIdentifyingColor(symbol);
  return [color[0], color[1], color[2], 255];
}

/** `opacity`, from 0 to 1, multiplies the alpha of `color`. */
export function formatCssColor(color: Color, opacity = 1): string {
  const [red, green, blue] = color.map(Math.round);
  const alpha = Number(((color[3] / 255) * opacity).toFixed(3));
  return `rgba(${red}, ${green}, ${blue}, ${alpha})`;
}
