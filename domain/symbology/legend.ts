import type { Layer } from '@/contract/layers';
import {
  FALLBACK_SYMBOL,
  type MapSymbol,
  type Renderer,
  type VisualVariable,
} from '@/contract/renderer';

import { applyVisualVariable } from './applyVisualVariables';
import { isSymbolVisible } from './colors';
import { ensureVisible } from './resolveSymbol';

export type LegendLabel =
  | { type: 'text'; text: string }
  | { type: 'noValue' }
  | { type: 'range'; minValue: number | null; maxValue: number }
  | { type: 'stop'; fieldLabel: string; value: number }
  | { type: 'other' };

export interface LegendEntry {
  symbol: MapSymbol;
  label: LegendLabel;
}

export interface Legend {
  entries: LegendEntry[];
  /** How features in no class are drawn. Null for a simple renderer, which has no classes. */
  otherEntry: LegendEntry | null;
}

type LegendSource = Pick<Layer, 'renderer' | 'fields'>;

/** Returns null for empty text and for ArcGIS Pro's placeholders, such as `<Null>`. */
function createTextLabel(text: string): LegendLabel | null {
  return /^\s*(<[a-z ]+>)?$/i.test(text) ? null : { type: 'text', text };
}

function listClassEntries(renderer: Renderer): LegendEntry[] {
  if (renderer.type === 'uniqueValue') {
    return renderer.classes.map(({ symbol, label, values }) => {
      const valueList = values.flat().filter(Boolean).join(', ');
      return { symbol, label: createTextLabel(label || valueList) ?? { type: 'noValue' } };
    });
  }
  if (renderer.type === 'classBreaks') {
    // A ramp is stored as one class that spans every number, plus a visual variable.
    if (renderer.classes.length === 1 && renderer.visualVariables.length > 0) return [];
    return renderer.classes.map(({ symbol, label, minValue, maxValue }) => ({
      symbol,
      label: createTextLabel(label) ?? { type: 'range', minValue, maxValue },
    }));
  }
  const label = createTextLabel(renderer.label);
  return label ? [{ symbol: renderer.symbol, label }] : [];
}

/** Returns the one symbol that stands for a layer: its first class, at the middle of any ramp. */
export function getRepresentativeSymbol(renderer: Renderer): MapSymbol {
  const classes = renderer.type === 'simple' ? [renderer] : renderer.classes;
  const symbol = classes.find((entry) => isSymbolVisible(entry.symbol))?.symbol ?? FALLBACK_SYMBOL;
  const ramp = renderer.visualVariables.find(({ type }) => type === 'color');
  if (!ramp) return symbol;
  const middleStop = ramp.stops[Math.floor(ramp.stops.length / 2)];
  return ensureVisible(applyVisualVariable(symbol, ramp, middleStop.value));
}

function listStopEntries(
  { renderer, fields }: LegendSource,
  variable: VisualVariable,
): LegendEntry[] {
  const baseSymbol = getRepresentativeSymbol(renderer);
  const fieldLabel = [variable.field, variable.normalizationField]
    .filter((name) => name !== null)
    .map((name) => fields.find((field) => field.name === name)?.alias ?? name)
    .join(' / ');
  return variable.stops.map(({ value }) => ({
    symbol: applyVisualVariable(baseSymbol, variable, value),
    label: { type: 'stop', fieldLabel, value },
  }));
}

/** Glyphs and hatches are not drawn, so classes that differ only in those share one symbol. */
export function hasIdenticalSymbols(entries: LegendEntry[]): boolean {
  const classEntries = entries.filter(({ label }) => label.type !== 'stop');
  const distinctSymbols = new Set(classEntries.map(({ symbol }) => JSON.stringify(symbol)));
  return distinctSymbols.size < classEntries.length;
}

/** Lists the symbols as they are drawn. Classes with the same label and symbol appear once. */
export function createLegend(layer: LegendSource): Legend {
  const { renderer } = layer;
  const stopEntries = renderer.visualVariables.flatMap((variable) =>
    listStopEntries(layer, variable),
  );
  const allEntries = [...listClassEntries(renderer), ...stopEntries].map(({ symbol, label }) => ({
    symbol: ensureVisible(symbol),
    label,
  }));
  const entries = [...new Map(allEntries.map((entry) => [JSON.stringify(entry), entry])).values()];
  if (renderer.type === 'simple') return { entries, otherEntry: null };

  const { symbol = FALLBACK_SYMBOL, label = '' } = renderer.defaultClass ?? {};
  const otherLabel = createTextLabel(label) ?? { type: 'other' };
  return { entries, otherEntry: { symbol: ensureVisible(symbol), label: otherLabel } };
}
