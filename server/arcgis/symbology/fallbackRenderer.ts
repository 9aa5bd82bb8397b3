import { FALLBACK_SYMBOL, type Renderer } from '@/contract/renderer';

/** Draws every feature in grey, and makes the app show the "simplified symbol" note. */
export function createFallbackRenderer(): Renderer {
  return {
    type: 'simple',
    symbol: FALLBACK_SYMBOL,
    label: '',
    isSimplified: true,
    visualVariables: [],
  };
}
