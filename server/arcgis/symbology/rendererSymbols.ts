import type { MapSymbol, Renderer, SymbolClass } from '@/contract/renderer';

export function listSymbols(renderer: Renderer): MapSymbol[] {
  if (renderer.type === 'simple') return [renderer.symbol];
  return [...renderer.classes, renderer.defaultClass].flatMap((entry) => entry?.symbol ?? []);
}

/** Returns a copy of `renderer` with `transform` applied to each of its symbols. */
export function mapSymbols(
  renderer: Renderer,
  transform: (symbol: MapSymbol) => MapSymbol,
): Renderer {
  function mapClass<Entry extends SymbolClass>(entry: Entry): Entry {
    return { ...entry, symbol: transform(entry.symbol) };
  }

  if (renderer.type === 'simple') return mapClass(renderer);
  const defaultClass = renderer.defaultClass && mapClass(renderer.defaultClass);
  // The branches differ in the type of `classes`.
  return renderer.type === 'uniqueValue'
    ? { ...renderer, classes: renderer.classes.map(mapClass), defaultClass }
    : { ...renderer, classes: renderer.classes.map(mapClass), defaultClass };
}
