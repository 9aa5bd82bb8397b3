import type { Geometry } from '@/contract/geometry';
import { averageFixes } from '@/domain/positioning/fixAveraging';
import { ZERO_DATUM_OFFSET } from '@/domain/positioning/gnssDevice';
import type { PositionFix } from '@/domain/positioning/positionFix';
import { buildPointGeometry } from '@/test/builders/geometryBuilders';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildAsset } from '@/test/builders/measurementBuilders';
import { buildRtkFix } from '@/test/builders/positioningBuilders';

import { checkAsBuilt } from './asBuiltCheck';

const TOLERANCE_M = 0.3;

/** The user stands at `TEST_ORIGIN`, 344 m above sea level, with an accuracy of 0.035 m at 95%. */
function checkRecord(geometry: Geometry, fixOverrides: Partial<PositionFix> = {}) {
  const fix = buildRtkFix({ hAccM: 0.02, datumOffset: ZERO_DATUM_OFFSET, ...fixOverrides });
  const groundPoint = { ...TEST_ORIGIN, elevationM: 344, vAccM: 0.03 };
  return checkAsBuilt(buildAsset(geometry), averageFixes([{ fix, groundPoint }]), TOLERANCE_M);
}

it.each([
  [0.26, 'within'],
  [0.27, 'inconclusive'],
  [0.33, 'inconclusive'],
  [0.34, 'outside'],
])('judges an offset of %d m as %s', (offsetM, expected) => {
  expect(checkRecord(buildPointGeometry(offsetM, 0)).verdict).toBe(expected);
});

it.each([
  [0, 'inconclusive'],
  [2.3, 'inconclusive'],
  [2.4, 'outside'],
])('judges an offset of %d m as %s while the datum is unconfirmed', (offsetM, expected) => {
  expect(checkRecord(buildPointGeometry(offsetM, 0), { datumOffset: undefined }).verdict).toBe(
    expected,
  );
});

it('gives the direction from the record to the real asset', () => {
  expect(checkRecord(buildPointGeometry(-1, 0)).bearingDeg).toBeCloseTo(90);
});

it('gives the height above a recorded elevation', () => {
  expect(checkRecord(buildPointGeometry(0, 0, 343.75)).height?.offsetM).toBeCloseTo(0.25);
});

it.each([
  ['missing', undefined],
  ['relative to the ground', -1.5],
  ['an elevation in another unit', 1128],
])('gives no height when z is %s', (_description, z) => {
  expect(checkRecord(buildPointGeometry(0, 0, z)).height).toBeNull();
});
