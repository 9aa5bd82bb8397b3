import type { Color } from '@/contract/renderer';
import { buildSymbol } from '@/test/builders/layerBuilders';

import { formatCssColor, getDisplayColor } from './colors';

describe('getDisplayColor', () => {
  it.each<[string, Color, Color]>([
    ['makes a translucent fill opaque', [200, 0, 0, 60], [200, 0, 0, 255]],
    ['uses the outline of an outline-only symbol', [200, 0, 0, 0], [0, 90, 0, 255]],
    ['uses the outline of a white symbol', [255, 255, 255, 255], [0, 90, 0, 255]],
  ])('%s', (_title, color, expectedColor) => {
    const symbol = buildSymbol({ color, outlineColor: [0, 90, 0, 128], outlineWidthPx: 1 });

    expect(getDisplayColor(symbol)).toEqual(expectedColor);
  });
});

describe('formatCssColor', () => {
  it("multiplies the colour's alpha by the opacity", () => {
    expect(formatCssColor([10, 20, 30, 102], 0.5)).toBe('rgba(10, 20, 30, 0.2)');
  });
});
