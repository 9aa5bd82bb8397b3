import { MAX_FONT_SCALE } from '@/constants/theme';

/**
 * Applies a phone's largest text setting. react-native-web ignores `maxFontSizeMultiplier`, so each
 * text's limit is read from its React props.
 */
export const LARGE_TEXT_SCRIPT = `
  const scaleLength = (length) => 'calc(var(--font-scale, 1) * ' + length + ')';
  for (const { style, selectorText } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (selectorText?.startsWith('.text-') && style.fontSize) style.fontSize = scaleLength(style.fontSize);
    if (selectorText?.startsWith('.leading-')) style.lineHeight = scaleLength(style.lineHeight);
  }

  function findFontScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? ${MAX_FONT_SCALE};
  }

  function applyFontScales() {
    for (const element of document.querySelectorAll('[class*="text-["]:not([style*="--font-scale"])')) {
      element.style.setProperty('--font-scale', findFontScale(element));
    }
  }

  new MutationObserver(applyFontScales).observe(document.body, { childList: true, subtree: true });
  applyFontScales();`;
