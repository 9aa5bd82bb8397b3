import { computeFieldOfViewDeg, computeFocalLengthPx } from './fieldOfView';

/** Half the long side of the frame is 17.31 mm, so this lens sees 90°. */
const RIGHT_ANGLE_LENS = { focalLength35Mm: 17.31, fieldOfViewAdjustmentDeg: 0 };

it.each([
  ['a tall view shows the whole long side', { widthPx: 390, heightPx: 844 }, 422],
  ['a wide view shows the whole long side', { widthPx: 1180, heightPx: 820 }, 590],
  ['a square view crops the long side', { widthPx: 600, heightPx: 600 }, 400],
])('%s of the frame', (_name, view, expectedPx) => {
  expect(computeFocalLengthPx(view, RIGHT_ANGLE_LENS)).toBeCloseTo(expectedPx, 6);
});

it('assumes a 26 mm lens without EXIF data', () => {
  expect(computeFieldOfViewDeg({ focalLength35Mm: null, fieldOfViewAdjustmentDeg: 0 })).toBeCloseTo(
    67.3,
    1,
  );
});

it('adds the manual adjustment', () => {
  expect(computeFieldOfViewDeg({ ...RIGHT_ANGLE_LENS, fieldOfViewAdjustmentDeg: -4 })).toBeCloseTo(
    86,
    6,
  );
});
