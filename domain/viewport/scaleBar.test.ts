import { computeScaleBar } from './scaleBar';

describe('computeScaleBar', () => {
  it.each([
    [0.12, 'metric', 10, 'm', 83.33],
    [3, 'metric', 200, 'm', 66.67],
    [60, 'metric', 5, 'km', 83.33],
    [0.12, 'imperial', 20, 'ft', 50.8],
    [40, 'imperial', 2, 'mi', 80.47],
  ] as const)('at %d m/px in %s units is %d %s', (metersPerPx, units, length, unit, widthPx) => {
    expect(computeScaleBar(metersPerPx, 100, units)).toEqual({
      length,
      unit,
      widthPx: expect.closeTo(widthPx),
    });
  });
});
