import { parseRecipients } from './parseRecipients';

describe('parseRecipients', () => {
  it.each([',', '; ', ' ', '\n', '\r\n', '\t', '\u00a0'])('splits addresses on %j', (separator) => {
    expect(parseRecipients(`ann@example.org${separator}bo@example.org`)).toEqual({
      addresses: ['ann@example.org', 'bo@example.org'],
      invalidEntries: [],
    });
  });

  it.each([
    'Ann Lee <ann@example.org>',
    'Ann Lee<ann@example.org>',
    '"Lee, Ann" <ann@example.org>',
    'Lee, Ann (GIS) <ann@example.org>;',
    'Ólafsdóttir, Ann <ann@example.org>',
    "'ann@example.org' <ann@example.org>",
    'mailto:ann@example.org',
    '(ann@example.org).',
    '\u202aann@example.org\u202c',
  ])('reads the address in %j', (text) => {
    expect(parseRecipients(text)).toEqual({ addresses: ['ann@example.org'], invalidEntries: [] });
  });

  it.each(["o'brien@example.ie", 'r&d+gis@mail.example.co.uk'])('accepts %s', (address) => {
    expect(parseRecipients(address).addresses).toEqual([address]);
  });

  it.each([
    'ann',
    'ann@',
    'ann@example',
    'ann@@example.org',
    'ann..lee@example.org',
    'ann.example.org',
    '🙂',
  ])('reports %s as invalid', (entry) => {
    expect(parseRecipients(`${entry}, Bo <bo@example.org>`)).toEqual({
      addresses: ['bo@example.org'],
      invalidEntries: [entry],
    });
  });

  it('collapses duplicates that differ in case', () => {
    expect(parseRecipients('Ann@example.org ann@EXAMPLE.org').addresses).toEqual([
      'Ann@example.org',
    ]);
  });
});
