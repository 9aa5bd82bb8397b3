import type { Attributes } from '@/contract/features';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { MapLayer } from '@/domain/layers/mapLayer';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import { buildFeature, buildMapLayer, TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { describeDepth } from './describeDepth';

interface DepthCase extends Partial<MapLayer> {
  z?: number | null;
  attributes?: Attributes;
  groundPoint?: GroundPoint;
}

const ASSUMED = { depthM: 1.2, centerDepthM: 1.2, depthSource: 'assumed', depthReference: null };
const DEPTH_FIELD = { name: 'DEPTH', unit: 'm' } as const;

function describeCase({ z = null, attributes = {}, groundPoint, ...settings }: DepthCase) {
  const layer = buildMapLayer({ depthOffsetM: 1.2, ...settings });
  const point = { ...TEST_ORIGIN, z };
  return describeDepth(layer, buildFeature({ attributes }), point, groundPoint ?? null);
}

function buildGroundPoint(elevationM: number, distanceM = 0): GroundPoint {
  return { ...translatePosition(TEST_ORIGIN, distanceM, 0), elevationM, vAccM: 0.03 };
}

describe('relative z', () => {
  it.each([null, 0, -9999, NaN])('treats %p as missing', (z) => {
    expect(describeCase({ z, zMode: 'relative' })).toMatchObject({ ...ASSUMED, elevationM: null });
  });

  it('is recorded when the layer says that z is relative', () => {
    const depth = describeCase({ z: -1.5, zMode: 'relative' });

    expect(depth).toMatchObject({ depthM: 1.5, centerDepthM: 1.5, depthSource: 'recorded' });
  });

  it('converts the unit', () => {
    expect(describeCase({ z: -5, zMode: 'relative', zUnit: 'ft' }).depthM).toBeCloseTo(1.524, 6);
  });

  it('gives an overhead line a negative depth', () => {
    expect(describeCase({ z: 7, zMode: 'relative' }).depthM).toBe(-7);
  });

  it.each([-10, -0.2])('estimates a depth from z = %p when there is no zMode', (z) => {
    expect(describeCase({ z })).toMatchObject({ depthM: -z, depthSource: 'estimated' });
  });

  it('applies the 10 m limit after converting the unit', () => {
    expect(describeCase({ z: -20, zUnit: 'ft' }).depthSource).toBe('estimated');
  });
});

describe('elevation', () => {
  it.each([-10.1, 0.5, 340])('reads z = %p as an elevation when there is no zMode', (z) => {
    expect(describeCase({ z })).toMatchObject({ ...ASSUMED, elevationM: z });
  });

  it('does not read an elevation below sea level as a depth', () => {
    expect(describeCase({ z: -3, zMode: 'elevation' })).toMatchObject({
      ...ASSUMED,
      elevationM: -3,
    });
  });

  it.each([
    [340, 'm', 'relative'],
    [340, 'ft', 'relative'],
    [1115, 'ft', 'elevation'],
    [1115, 'm', null],
  ] as const)('keeps z = %p %s in mode %s out of the sky', (z, zUnit, zMode) => {
    expect(describeCase({ z, zUnit, zMode })).toMatchObject(ASSUMED);
  });

  it("estimates a depth within 10 m of the receiver's ground point", () => {
    const depth = describeCase({ z: 338, groundPoint: buildGroundPoint(340, 9.9) });

    expect(depth).toMatchObject({ depthM: 2, depthSource: 'estimated', elevationM: 338 });
  });

  it('draws the true height but derives no figure beyond 10 m', () => {
    const depth = describeCase({ z: 338, groundPoint: buildGroundPoint(340, 10.1) });

    expect(depth).toMatchObject({ ...ASSUMED, centerDepthM: 2 });
  });

  it.each([324.9, 355.1])('ignores a ground point more than 15 m from z = %p', (z) => {
    expect(describeCase({ z, groundPoint: buildGroundPoint(340) })).toMatchObject(ASSUMED);
  });
});

describe('depth field', () => {
  const recorded = { depthField: DEPTH_FIELD, attributes: { DEPTH: 0.8 } };

  it('is recorded', () => {
    expect(describeCase(recorded)).toMatchObject({ depthM: 0.8, depthSource: 'recorded' });
  });

  it('falls back to the offset when the value is unknown', () => {
    expect(describeCase({ ...recorded, attributes: { DEPTH: 'Unknown' } })).toMatchObject(ASSUMED);
  });

  it('yields to a relative z', () => {
    expect(describeCase({ ...recorded, z: -1.5, zMode: 'relative' }).depthM).toBe(1.5);
  });

  it('takes precedence over an estimate', () => {
    const depth = describeCase({ ...recorded, z: 338, groundPoint: buildGroundPoint(340) });

    expect(depth).toMatchObject({ depthM: 0.8, depthSource: 'recorded', elevationM: 338 });
  });
});

describe('depth reference', () => {
  const trunkMain = {
    zMode: 'relative',
    diameterField: { name: 'SIZE', unit: 'mm' },
    attributes: { SIZE: 1200 },
  } as const;

  it.each([
    ['top', 3.6],
    ['center', 3],
    ['invert', 2.4],
    [null, 3],
  ] as const)(
    'draws a 1200 mm pipe, 3 m to %s, with its axis at %p m',
    (depthReference, expectedM) => {
      const depth = describeCase({ ...trunkMain, z: -3, depthReference });

      expect(depth).toMatchObject({
        depthM: 3,
        depthReference,
        centerDepthM: expect.closeTo(expectedM),
      });
    },
  );

  it('does not apply to an assumed depth', () => {
    expect(describeCase({ ...trunkMain, depthReference: 'invert' })).toMatchObject(ASSUMED);
  });
});
