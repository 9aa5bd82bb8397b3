import type { AttributeValue } from '@/contract/features';
import type { Field } from '@/contract/layers';
import { buildFeature, buildField, buildMapLayer } from '@/test/builders/layerBuilders';

import { suggestFields, suggestMapping } from './suggestFields';

function buildSample(name: string, values: AttributeValue[], overrides: Partial<Field> = {}) {
  return {
    layer: buildMapLayer({ fields: [buildField(name, overrides)] }),
    features: values.map((value) => buildFeature({ attributes: { [name]: value } })),
  };
}

describe('depth fields', () => {
  it.each([
    ['DEPTH_M', [0.8, 1.2], 'm'],
    ['DepthOfCoverFt', [3, 4.5], 'ft'],
    ['Depth in feet', [3, 4.5], 'ft'],
    ['INVERT_DEPTH', ['2,4', 'Unknown', -9999], 'm'],
    ['Depth below ground level', [1.5], 'm'],
    ['COVER', [90, 120, 150], 'cm'],
    ['burialdepth', [600, 900, 1200], 'mm'],
  ])('suggests %s with values %j in %s', (name, values, unit) => {
    expect(suggestFields(buildSample(name, values), 'depthField', 'metric')).toEqual([
      { name, unit },
    ]);
  });

  it('suggests negating a field that records depths as negative numbers', () => {
    const sample = buildSample('DEPTH', [-90, -120, -9999]);

    expect(suggestFields(sample, 'depthField', 'metric')).toEqual([
      { name: 'DEPTH', unit: 'cm', isNegated: true },
    ]);
  });

  it('does not take placeholders for negative depths', () => {
    expect(suggestFields(buildSample('DEPTH', [-1, -9, -99]), 'depthField', 'metric')).toEqual([]);
  });

  it('suggests feet to a user of imperial units', () => {
    expect(suggestFields(buildSample('DEPTH', [4, 6]), 'depthField', 'imperial')[0].unit).toBe(
      'ft',
    );
  });

  it.each(['upelev', 'INVERT', 'RIM', 'COVER_LEVEL', 'DEPTH_ELEV', 'SUMP_DEPTH', 'canopyCover'])(
    'does not suggest %s, even with small values as at the coast',
    (name) => {
      expect(suggestFields(buildSample(name, [1.2, 2.5]), 'depthField', 'metric')).toEqual([]);
    },
  );

  it('does not suggest a field named depth that holds elevations', () => {
    expect(
      suggestFields(buildSample('DEPTH', [349.8, 342.35, 358]), 'depthField', 'metric'),
    ).toEqual([]);
  });

  it('takes fractional inches for depths', () => {
    expect(
      suggestFields(buildSample('COVER', [30.5, 36.5, 42.25]), 'depthField', 'imperial'),
    ).toEqual([{ name: 'COVER', unit: 'in' }]);
  });

  it('does not scale elevations down to plausible depths', () => {
    const { layer, features } = buildSample('upelev', [349.8, 342.35]);

    expect(suggestMapping(features, 'depthField', layer.fields[0], 'metric').unit).toBe('m');
  });

  it('does not suggest a field whose values are all missing', () => {
    expect(
      suggestFields(buildSample('DEPTH', [null, 0, 'Unknown']), 'depthField', 'metric'),
    ).toEqual([]);
  });

  it('suggests by name when there are no sample features', () => {
    expect(suggestFields(buildSample('DEPTH', []), 'depthField', 'metric')).toHaveLength(1);
  });
});

describe('diameter fields', () => {
  it.each([
    ['diameter', ['250 mm', '675 mm', 'Unknown'], 'mm'],
    ['PIPE_SIZE', [6, 8, 12], 'in'],
    ['NOMINALDIAMETER', [0.75, 1, 1.5], 'in'],
    ['DIA', [0.15, 0.3, 0.45], 'm'],
    ['DN', [25, 32, 63], 'mm'],
  ])('suggests %s with values %j in %s', (name, values, unit) => {
    expect(suggestFields(buildSample(name, values), 'diameterField', 'metric')).toEqual([
      { name, unit },
    ]);
  });

  it('takes the unit from domain labels rather than their codes', () => {
    const sample = buildSample('DIAMETER', [1, 2], { codedValues: { 1: '150', 2: '200' } });

    expect(suggestFields(sample, 'diameterField', 'imperial')[0].unit).toBe('mm');
  });
});
