import { TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { createLoadArea, updateLoadArea } from './loadArea';
import { panViewport } from './viewport';

const SIZE = { widthPx: 400, heightPx: 800 };
const VIEWPORT = { center: TEST_ORIGIN, metersPerPx: 0.5 };

describe('updateLoadArea', () => {
  const area = createLoadArea(VIEWPORT, SIZE);

  it('keeps the area through a pan within its margin', () => {
    expect(updateLoadArea(area, panViewport(VIEWPORT, 99, -199), SIZE)).toBe(area);
  });

  it.each([
    ['a pan past its side', panViewport(VIEWPORT, 101, 0)],
    ['a pan past its top', panViewport(VIEWPORT, 0, 201)],
    ['zooming out', { ...VIEWPORT, metersPerPx: 1 }],
    ['zooming in', { ...VIEWPORT, metersPerPx: 0.25 }],
  ])('replaces the area after %s', (_, viewport) => {
    expect(updateLoadArea(area, viewport, SIZE).viewport).toBe(viewport);
  });
});
