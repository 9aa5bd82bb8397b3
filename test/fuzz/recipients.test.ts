import fc from 'fast-check';

import { parseRecipients } from '@/domain/reports/parseRecipients';
import { commitRecipients, resolveRecipients } from '@/domain/reports/recipients';

import { FUZZ_PARAMETERS } from './fuzzParameters';

const address = fc.stringMatching(/^[a-z0-9]{1,8}([.+_-][a-z0-9]{1,5})?@[a-z]{1,8}\.[a-z]{2,4}$/);
const separator = fc.constantFrom(',', ', ', ';', ' ', '\n', '\r\n', '\t');
const fragment = fc.oneof(
  address,
  separator,
  fc.constantFrom('<', '>', '"', "'", '@', '.', '(', ')', 'mailto:', 'Lee', '\u200b', '\0'),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const pastedText = fc
  .array(fragment, { maxLength: 40, size: 'max' })
  .map((fragments) => fragments.join(''));

it('returns only addresses that are safe in a mail header', () => {
  const property = fc.property(pastedText, (text) =>
    parseRecipients(text).addresses.every((entry) => /^[^\s\0,;<>"@]+@[a-z\d.-]+$/i.test(entry)),
  );

  fc.assert(property, FUZZ_PARAMETERS);
});

it('finds every address of a list, however it is separated and named', () => {
  const entry = fc.record({
    address,
    separator,
    name: fc.constantFrom(null, '', 'Ann Lee ', '"Lee; Ann" ', 'Lee, Ann '),
  });
  const entries = fc.uniqueArray(entry, { selector: (value) => value.address });
  const property = fc.property(entries, (values) => {
    const text = values
      .map(
        (value) =>
          (value.name === null ? value.address : `${value.name}<${value.address}>`) +
          value.separator,
      )
      .join('');

    expect(parseRecipients(text)).toEqual({
      addresses: values.map((value) => value.address),
      invalidEntries: [],
    });
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('loses no address when text is turned into chips', () => {
  const property = fc.property(pastedText, (recipientText) => {
    const { addresses } = resolveRecipients(commitRecipients({ recipients: [], recipientText }));

    expect(addresses).toEqual(expect.arrayContaining(parseRecipients(recipientText).addresses));
  });

  fc.assert(property, FUZZ_PARAMETERS);
});
