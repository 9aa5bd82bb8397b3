import type { Geometry } from '@/contract/geometry';
import { ZERO_DATUM_OFFSET } from '@/domain/positioning/gnssDevice';
import type { PositionFix } from '@/domain/positioning/positionFix';
import { buildSquareRing } from '@/test/builders/geometryBuilders';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildLayerOf } from '@/test/builders/measurementBuilders';
import { buildRtkFix } from '@/test/builders/positioningBuilders';

import { checkBoundary, findContainingArea } from './boundaryCheck';
import { createViewpoint } from './viewpoint';

function buildEasement(westEdgeM: number): Geometry {
  return { type: 'Polygon', coordinates: [buildSquareRing(20, 20 + westEdgeM)] };
}

function getVerdict(easement: Geometry, fixOverrides: Partial<PositionFix>) {
  const fix = buildRtkFix(fixOverrides);
  return checkBoundary(
    easement,
    createViewpoint({ position: fix, fix, headingDeg: null, headingAccDeg: null }),
  ).verdict;
}

it.each([
  [-1.8, 'inside'],
  [-1.7, 'inconclusive'],
  [1.7, 'inconclusive'],
  [1.8, 'outside'],
])('judges an edge %d m east as %s at 1 m RMS, which is 1.73 m at 95%%', (westEdgeM, expected) => {
  expect(getVerdict(buildEasement(westEdgeM), { hAccM: 1, datumOffset: ZERO_DATUM_OFFSET })).toBe(
    expected,
  );
});

it.each([
  [-2, 'inconclusive'],
  [-2.1, 'inside'],
])('judges an edge %d m east as %s while the datum is unconfirmed', (westEdgeM, expected) => {
  expect(getVerdict(buildEasement(westEdgeM), { hAccM: 0.02 })).toBe(expected);
});

it('finds the next polygon of a right-of-way that contains the position', () => {
  const layers = [buildLayerOf([buildEasement(5), buildEasement(-35)], { id: 'easements' })];

  expect(findContainingArea(layers, 'easements', TEST_ORIGIN)?.feature.objectId).toBe(2);
});
