import { Dimensions } from 'react-native';

import type { SimulatorStore } from './simulatorStore';

/** Makes the text classes multiply their sizes by the CSS variable `--font-scale`. */
function makeTextClassesScalable(): void {
  const scaleLength = (length: string): string => `calc(var(--font-scale) * ${length})`;
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    const { selectorText, style } = rule;
    if (selectorText.startsWith('.text-') && style.fontSize) {
      style.fontSize = scaleLength(style.fontSize);
    }
    if (selectorText.startsWith('.leading-')) style.lineHeight = scaleLength(style.lineHeight);
  }
}

/** Stands in for a phone's text size setting: react-native-web always reports a scale of 1. */
export function simulateFontScale(simulator: SimulatorStore): void {
  function applyFontScale(): void {
    const { fontScale } = simulator.getState();
    Dimensions.get('window').fontScale = fontScale;
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
  }

  makeTextClassesScalable();
  applyFontScale();
  // Each resize creates new dimensions, which this listener receives before any component.
  Dimensions.addEventListener('change', applyFontScale);
  simulator.subscribe((state, previousState) => {
    if (state.fontScale === previousState.fontScale) return;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
