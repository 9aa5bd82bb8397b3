import fc from 'fast-check';

import type { Rectangle } from '@/domain/viewport/screenGeometry';
import { buildMainGeometry } from '@/test/builders/geometryBuilders';
import { buildCrossSection, buildLayerOf } from '@/test/builders/measurementBuilders';

import { computeProfileLayout, TAG_RADIUS_PX } from './profileLayout';

const WIDTH_PX = 324;
const PARAMETERS = { seed: 8, numRuns: 100 };

/** Up to 40 mains, as `[eastM, z]`, from 8 m above the ground to 8 m below it. */
const corridors = fc.array(
  fc
    .tuple(fc.integer({ min: -49, max: 49 }), fc.integer({ min: -80, max: 80 }))
    .map((values) => values.map((value) => value / 10)),
  { maxLength: 40, size: 'max' },
);

function layOutMains(mains: number[][], unitLengthM = 1) {
  const layer = buildLayerOf(
    mains.map(([eastM, z]) => buildMainGeometry(eastM, z)),
    { zMode: 'relative' },
  );
  return computeProfileLayout(buildCrossSection([layer]), WIDTH_PX, unitLengthM, () => '1.5 m');
}

function computeGapPx(first: Rectangle, second: Rectangle): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

it('labels every line of an ordinary street', () => {
  const { markers } = layOutMains([
    [-2.8, -0.8],
    [-1.2, -1.5],
    [0.3, -2.4],
    [1.6, -1],
  ]);

  expect(markers.filter(({ label }) => label !== null)).toHaveLength(4);
});

it('never puts a label over a pipe or another label', () => {
  fc.assert(
    fc.property(corridors, (mains) => {
      const { markers } = layOutMains(mains);
      const labels = markers.flatMap(({ label }) => label ?? []);
      const pipes = markers.map(({ x, y, radiusXPx, radiusYPx }) => ({
        left: x - radiusXPx,
        right: x + radiusXPx,
        top: y - radiusYPx,
        bottom: y + radiusYPx,
      }));

      const gapsPx = labels.flatMap((label, index) =>
        [...pipes, ...labels.slice(0, index)].map((other) => computeGapPx(label, other)),
      );

      expect(Math.min(...gapsPx)).toBeGreaterThanOrEqual(0);
    }),
    PARAMETERS,
  );
});

it('keeps number tags in order, apart and within the picture', () => {
  fc.assert(
    fc.property(corridors, (mains) => {
      const tagXs = layOutMains(mains).markers.flatMap(({ tagX }) => tagX ?? []);
      const xs = [-TAG_RADIUS_PX, ...tagXs, WIDTH_PX + TAG_RADIUS_PX];

      const pitchesPx = xs.slice(1).map((x, index) => x - xs[index]);

      expect(Math.min(...pitchesPx)).toBeGreaterThanOrEqual(2 * TAG_RADIUS_PX);
    }),
    PARAMETERS,
  );
});

it('draws every line within the plot, however deep or high', () => {
  fc.assert(
    fc.property(corridors, (mains) => {
      const { markers, plot } = layOutMains(mains);

      expect(markers.filter(({ y }) => y >= plot.top && y <= plot.bottom)).toHaveLength(
        mains.length,
      );
    }),
    PARAMETERS,
  );
});

it('puts imperial ticks at round numbers of feet', () => {
  const { offsetAxis } = layOutMains([], 0.3048);

  expect(offsetAxis.ticksM).toEqual([-3.048, 0, 3.048]);
});

it('numbers the labels when a neighbour has no room for its own', () => {
  const ductBank = [-2.1, -2, -1.9, -1.8, -1.7].map((eastM) => [eastM, -0.6]);

  const { markers } = layOutMains([...ductBank, [2, -1.5]]);

  expect(markers[5].label?.text).toBe('6: 1.5 m');
});

it('puts no label under an unlabelled shallower line', () => {
  const ductBank = [-2.1, -2, -1.9, -1.8, -1.7].map((eastM) => [eastM, -0.6]);

  const { markers } = layOutMains([...ductBank, [-1.9, -2.5]]);

  expect(markers.find(({ crossing }) => crossing.depth.depthM === 2.5)?.label).toBeNull();
});
