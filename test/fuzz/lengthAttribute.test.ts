import fc from 'fast-check';

import { lengthUnitSchema } from '@/contract/layers';
import { DEPTH_RANGE_M, readLengthAttribute } from '@/domain/depth/readLengthAttribute';

import { FUZZ_PARAMETERS } from './fuzzParameters';

const quantityText = fc.string({
  unit: fc.constantFrom(...'0123456789., /-\'"', 'mm', 'm', 'ft', 'in', 'e9'),
});

it('reads any attribute as a plausible depth or as missing', () => {
  const attribute = fc.oneof(quantityText, fc.string({ unit: 'binary' }), fc.double());

  fc.assert(
    fc.property(attribute, fc.constantFrom(...lengthUnitSchema.options), (value, unit) => {
      const depthM = readLengthAttribute(value, unit, DEPTH_RANGE_M);
      return depthM === null || (depthM >= 0.01 && depthM <= 60);
    }),
    FUZZ_PARAMETERS,
  );
});
