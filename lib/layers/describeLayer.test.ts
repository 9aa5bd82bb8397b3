import { buildField, buildMapLayer } from '@/test/builders/layerBuilders';

import { describeLayer } from './describeLayer';
import { createFormatter } from '../format/formatter';

it.each([
  ['DEPTH_M', true],
  ['INSTALL_YEAR', false],
])('with an unconfirmed field %s, points to the layer’s settings: %p', (fieldName, isExpected) => {
  const layer = buildMapLayer({ hasZ: false, fields: [buildField(fieldName)] });

  const description = describeLayer(layer, createFormatter('metric', 'en-GB'));

  expect(description.includes('confirm its depth field')).toBe(isExpected);
});
