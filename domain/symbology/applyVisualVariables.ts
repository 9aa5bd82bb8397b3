import type { Attributes } from '@/contract/features';
import { scaleAlpha, type Color, type MapSymbol, type VisualVariable } from '@/contract/renderer';

import { readNumericValue } from './readNumericValue';

/** A transparency ramp may fade a feature but never hides it. */
const MIN_OPACITY = 0.15;

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function interpolateColor(start: Color, end: Color, fraction: number): Color {
  return [
    Math.round(interpolate(start[0], end[0], fraction)),
    Math.round(interpolate(start[1], end[1], fraction)),
    Math.round(interpolate(start[2], end[2], fraction)),
    Math.round(interpolate(start[3], end[3], fraction)),
  ];
}

/** Finds the stops on each side of `value`, which is clamped to their range. */
function findInterval<Stop extends { value: number }>(
  stops: Stop[],
  value: number,
): { lower: Stop; upper: Stop; fraction: number } {
  let upperIndex = 0;
  while (upperIndex < stops.length - 1 && stops[upperIndex].value < value) upperIndex++;
  const lower = stops[Math.max(upperIndex - 1, 0)];
  const upper = stops[upperIndex];
  const isBetween = lower.value < value && value < upper.value;
  const fraction = isBetween ? (value - lower.value) / (upper.value - lower.value) : 1;
  return { lower, upper, fraction };
}

/** Returns a copy of `symbol` as `variable` shows it at `value`. */
export function applyVisualVariable(
  symbol: MapSymbol,
  variable: VisualVariable,
  value: number,
): MapSymbol {
  switch (variable.type) {
    case 'color': {
      const { lower, upper, fraction } = findInterval(variable.stops, value);
      return { ...symbol, color: interpolateColor(lower.color, upper.color, fraction) };
    }
    case 'size': {
      const { lower, upper, fraction } = findInterval(variable.stops, value);
      return { ...symbol, sizePx: interpolate(lower.sizePx, upper.sizePx, fraction) };
    }
    case 'opacity': {
      const { lower, upper, fraction } = findInterval(variable.stops, value);
      const opacity = Math.max(interpolate(lower.opacity, upper.opacity, fraction), MIN_OPACITY);
      const outlineColor = symbol.outlineColor && scaleAlpha(symbol.outlineColor, opacity);
      return { ...symbol, color: scaleAlpha(symbol.color, opacity), outlineColor };
    }
  }
}

/** A variable is skipped when the feature has no value for its field. */
export function applyVisualVariables(
  classSymbol: MapSymbol,
  variables: VisualVariable[],
  attributes: Attributes,
): MapSymbol {
  let symbol = classSymbol;
  for (const variable of variables) {
    const value = readNumericValue(attributes, variable.field, variable.normalizationField);
    if (!Number.isNaN(value)) symbol = applyVisualVariable(symbol, variable, value);
  }
  return symbol;
}
