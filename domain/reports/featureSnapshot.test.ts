import { buildLineGeometry, buildSquareRing } from '@/test/builders/geometryBuilders';
import {
  buildFeature,
  buildField,
  buildMapLayer,
  buildPosition,
  TEST_ORIGIN,
} from '@/test/builders/layerBuilders';

import { createFeatureSnapshot } from './featureSnapshot';

const USER_AT_ORIGIN = { position: TEST_ORIGIN, groundPoint: null };
const SLOPING_MAIN = {
  layer: buildMapLayer({ zMode: 'relative', depthReference: 'top' }),
  feature: buildFeature({ geometry: buildLineGeometry([2, -20, -1], [2, 20, -3]) }),
};

describe('createFeatureSnapshot', () => {
  it('copies aliases and decoded values', () => {
    const field = buildField('MAT', { alias: 'Material', codedValues: { DI: 'Ductile iron' } });
    const hit = {
      layer: buildMapLayer({ fields: [field] }),
      feature: buildFeature({ attributes: { MAT: 'DI' } }),
    };

    const { attributes } = createFeatureSnapshot(hit, USER_AT_ORIGIN, 'en-GB');

    expect(attributes).toEqual([{ name: 'MAT', label: 'Material', value: 'Ductile iron' }]);
  });

  it('locates a line at its nearest point to the user', () => {
    const [lon, lat] = buildPosition(2, 0);

    const { position } = createFeatureSnapshot(SLOPING_MAIN, USER_AT_ORIGIN, 'en-GB');

    expect(position).toEqual({ lat: expect.closeTo(lat, 7), lon: expect.closeTo(lon, 7) });
  });

  it('locates a line at its first vertex without a position', () => {
    const [lon, lat] = buildPosition(2, -20);

    const { position } = createFeatureSnapshot(
      SLOPING_MAIN,
      { position: null, groundPoint: null },
      'en-GB',
    );

    expect(position).toEqual({ lat, lon });
  });

  it('keeps the depth at that point with its source and reference', () => {
    const { depth } = createFeatureSnapshot(SLOPING_MAIN, USER_AT_ORIGIN, 'en-GB');

    expect(depth).toMatchObject({
      depthM: expect.closeTo(2),
      depthSource: 'recorded',
      depthReference: 'top',
    });
  });

  it('gives a polygon no depth', () => {
    const hit = {
      layer: buildMapLayer({ geometryType: 'polygon' }),
      feature: buildFeature({ geometry: { type: 'Polygon', coordinates: [buildSquareRing(5)] } }),
    };

    expect(createFeatureSnapshot(hit, USER_AT_ORIGIN, 'en-GB').depth).toBeNull();
  });
});
