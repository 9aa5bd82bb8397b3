import { findEnclosingExtent, limitExtent } from './downloadBounds';
import { fitViewInExtent } from './framing';
import { computeVisibleExtent } from './viewport';

const DOWNLOAD = { xmin: -119.5, ymin: 49.88, xmax: -119.49, ymax: 49.89 };

describe('findEnclosingExtent', () => {
  it.each([{ xmin: -119.501 }, { ymin: 49.879 }, { xmax: -119.489 }, { ymax: 49.891 }])(
    'finds none for a view that reaches %j',
    (edge) => {
      expect(findEnclosingExtent([DOWNLOAD], { ...DOWNLOAD, ...edge })).toBeUndefined();
    },
  );

  it.each([
    { widthPx: 360, heightPx: 576 },
    { widthPx: 1180, heightPx: 756 },
  ])('finds the download around a fitted view of $widthPx × $heightPx px', (size) => {
    const view = computeVisibleExtent(fitViewInExtent(DOWNLOAD, size), size);

    expect(findEnclosingExtent([DOWNLOAD], view)).toBe(DOWNLOAD);
  });
});

describe('limitExtent', () => {
  it('removes the part outside the bounds', () => {
    const extent = { xmin: -119.495, ymin: 49.87, xmax: -119.48, ymax: 49.885 };

    expect(limitExtent(extent, DOWNLOAD)).toEqual({ ...extent, ymin: 49.88, xmax: -119.49 });
  });

  it('keeps an extent that is wholly outside the bounds', () => {
    const extent = { xmin: -118, ymin: 50, xmax: -117.99, ymax: 50.01 };

    expect(limitExtent(extent, DOWNLOAD)).toBe(extent);
  });
});
