import fc from 'fast-check';

import { parseCoordinates } from '@/domain/places/parseCoordinates';

import { FUZZ_PARAMETERS } from './fuzzParameters';

const fragment = fc.oneof(
  fc.nat(400).map(String),
  fc.constantFrom(...` ,.;-−+°'"NSEW`, ', ', 'lat', 'lon'),
  fc.string({ unit: 'grapheme', maxLength: 1 }),
);

it('never reads typed text as a position outside the globe', () => {
  const property = fc.property(fc.array(fragment, { maxLength: 20 }), (fragments) => {
    const result = parseCoordinates(fragments.join(''));
    if (result.status !== 'valid') return true;
    return Math.abs(result.position.lat) <= 90 && Math.abs(result.position.lon) <= 180;
  });

  fc.assert(property, FUZZ_PARAMETERS);
});
