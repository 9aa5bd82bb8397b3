import type { Page } from 'playwright-core';

/** A longer run of characters, such as an address or an ID, may have to break. */
const MAX_WORD_LENGTH = 14;
const TOLERANCE_PX = 1.5;

/** A string, because the test transpiler adds helpers to named functions that a page lacks. */
const AUDIT_SCRIPT = String.raw`(() => {
  function findContainer(element) {
    const { backgroundColor, overflowX } = getComputedStyle(element);
    const isContainer = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX !== 'visible';
    return isContainer || element === document.body ? element : findContainer(element.parentElement);
  }

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  function isOutside(rectangle, container) {
    const { left, right, top, bottom } = container.getBoundingClientRect();
    const { overflowY, textOverflow } = getComputedStyle(container);
    if (textOverflow === 'ellipsis' || isInHorizontalScroller(container)) return false;
    if (rectangle.left < Math.max(left, 0) - ${TOLERANCE_PX}) return true;
    if (rectangle.right > Math.min(right, innerWidth) + ${TOLERANCE_PX}) return true;
    const glyphInset = rectangle.height / 5;
    const isScrollable = overflowY === 'auto' || overflowY === 'scroll';
    return !isScrollable && (rectangle.top + glyphInset < top || rectangle.bottom - glyphInset > bottom);
  }

  const violations = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const isAppText = element.matches('[class*="text-["]') && !element.closest('[aria-hidden="true"]');
    if (!isAppText || !element.checkVisibility()) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^ \n\-–\/]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (rectangles.length > 1 && word.length <= ${MAX_WORD_LENGTH}) {
        violations.push('broken-word: "' + word + '" in "' + node.data + '"');
      }
      if (rectangles.some((rectangle) => isOutside(rectangle, findContainer(element)))) {
        violations.push('clipped-text: "' + word + '" in "' + node.data + '"');
      }
    }
  }
  return [...new Set(violations)];
})()`;

/** Lists the words that break across lines or leave their container, other than with an ellipsis. */
export function auditTextLayout(page: Page): Promise<string[]> {
  return page.evaluate(AUDIT_SCRIPT);
}
