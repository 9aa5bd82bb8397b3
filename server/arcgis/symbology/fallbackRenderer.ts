import { createSimpleRenderer, FALLBACK_SYMBOL, type Renderer } from '@/contract/renderer';

/** Draws every feature in grey, and makes the app show the "simplified symbol" note. */
export function createFallbackRenderer(): Renderer {
  return { ...createSimpleRenderer(FALLBACK_SYMBOL), isSimplified: true };
}
