import type { Attributes, AttributeValue } from '@/contract/features';
import {
  FALLBACK_SYMBOL,
  type ClassBreaksRenderer,
  type MapSymbol,
  type Renderer,
  type UniqueValueRenderer,
} from '@/contract/renderer';

import { applyVisualVariables } from './applyVisualVariables';
import { getOutlineColor, isSymbolVisible } from './colors';
import { readNumericValue } from './readNumericValue';

export type SymbolResolver = (attributes: Attributes) => MapSymbol;

/** Returns undefined for a feature that is in no class. */
type ClassMatcher = (attributes: Attributes) => MapSymbol | undefined;

/** A trie with one level per field, so that a lookup builds no key string. */
interface ValueNode {
  children: Map<AttributeValue, ValueNode>;
  symbol?: MapSymbol;
}

/** 15% opacity. */
const MIN_ALPHA = 38;

/** Turns an invisible symbol grey and strengthens a barely visible one: a hidden pipe is unsafe. */
export function ensureVisible(symbol: MapSymbol): MapSymbol {
  if (!isSymbolVisible(symbol)) return FALLBACK_SYMBOL;
  const { color } = symbol;
  if (color[3] >= MIN_ALPHA || getOutlineColor(symbol)) return symbol;
  return { ...symbol, color: [color[0], color[1], color[2], MIN_ALPHA] };
}

/** Class values are text, so a numeric one is also registered under its number. */
function insertValue(parent: ValueNode, value: string | null): ValueNode {
  const child = parent.children.get(value) ?? { children: new Map() };
  parent.children.set(value, child);
  const numericValue = value?.trim() ? Number(value) : NaN;
  if (!Number.isNaN(numericValue) && !parent.children.has(numericValue)) {
    parent.children.set(numericValue, child);
  }
  return child;
}

function createUniqueValueMatcher({ fields, classes }: UniqueValueRenderer): ClassMatcher {
  const root: ValueNode = { children: new Map() };
  for (const { values, symbol } of classes) {
    for (const fieldValues of values) {
      fieldValues.reduce(insertValue, root).symbol ??= ensureVisible(symbol);
    }
  }
  return (attributes) => {
    let node: ValueNode | undefined = root;
    for (let index = 0; node && index < fields.length; index++) {
      node = node.children.get(attributes[fields[index]] ?? null);
    }
    return node?.symbol;
  };
}

function readClassValue(renderer: ClassBreaksRenderer, attributes: Attributes): number {
  const { field, normalization } = renderer;
  const divisorField = normalization?.type === 'field' ? normalization.field : null;
  const value = readNumericValue(attributes, field, divisorField);
  if (normalization?.type === 'log') return Math.log10(value);
  return normalization?.type === 'percentOfTotal' ? (100 * value) / normalization.total : value;
}

function createClassBreaksMatcher(renderer: ClassBreaksRenderer): ClassMatcher {
  const classes = renderer.classes.map(({ minValue, maxValue, symbol }) => ({
    minValue: minValue ?? -Infinity,
    maxValue,
    symbol: ensureVisible(symbol),
  }));
  return (attributes) => {
    const value = readClassValue(renderer, attributes);
    // Classes ascend, so a value on a shared bound is found in the lower class first.
    for (let index = 0; index < classes.length; index++) {
      const candidate = classes[index];
      if (value >= candidate.minValue && value <= candidate.maxValue) return candidate.symbol;
    }
    return undefined;
  };
}

function createClassMatcher(renderer: Renderer): ClassMatcher {
  if (renderer.type === 'uniqueValue') return createUniqueValueMatcher(renderer);
  if (renderer.type === 'classBreaks') return createClassBreaksMatcher(renderer);
  const symbol = ensureVisible(renderer.symbol);
  return () => symbol;
}

/**
 * Creates the function that gives each feature its symbol, which is always visible. Symbols are
 * shared between features unless visual variables apply, and must not be mutated.
 */
export function createSymbolResolver(renderer: Renderer): SymbolResolver {
  const matchClass = createClassMatcher(renderer);
  const defaultClass = renderer.type === 'simple' ? null : renderer.defaultClass;
  const defaultSymbol = ensureVisible(defaultClass?.symbol ?? FALLBACK_SYMBOL);
  const variables = renderer.visualVariables;
  if (variables.length === 0) return (attributes) => matchClass(attributes) ?? defaultSymbol;

  return (attributes) => {
    const classSymbol = matchClass(attributes);
    if (!classSymbol) return defaultSymbol;
    return ensureVisible(applyVisualVariables(classSymbol, variables, attributes));
  };
}
