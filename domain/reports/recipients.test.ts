import { changeRecipientText, commitRecipients, suggestRecipients } from './recipients';
import type { RecipientFields } from './report';

const EMPTY_FIELDS: RecipientFields = { recipients: [], recipientText: '' };

function typeText(text: string): RecipientFields {
  return [...text].reduce(
    (fields, character) => changeRecipientText(fields, fields.recipientText + character),
    EMPTY_FIELDS,
  );
}

describe('changeRecipientText', () => {
  it('keeps an address as text while it is being typed', () => {
    expect(typeText('ann@example.co.uk')).toEqual({
      recipients: [],
      recipientText: 'ann@example.co.uk',
    });
  });

  it.each(['ann@example.org,', 'ann@example.org ', 'Ann Lee <ann@example.org>'])(
    'makes a chip at the end of %j',
    (text) => {
      expect(typeText(text)).toEqual({ recipients: ['ann@example.org'], recipientText: '' });
    },
  );

  it('leaves the invalid entry of a pasted list in the field', () => {
    expect(
      changeRecipientText(EMPTY_FIELDS, 'ann@example.org; bo@example; cy@example.org'),
    ).toEqual({
      recipients: ['ann@example.org', 'cy@example.org'],
      recipientText: 'bo@example',
    });
  });
});

describe('commitRecipients', () => {
  it('drops an address that is already a chip', () => {
    const fields = { recipients: ['ann@example.org'], recipientText: 'ANN@example.org' };

    expect(commitRecipients(fields)).toEqual({
      recipients: ['ann@example.org'],
      recipientText: '',
    });
  });

  it('leaves the 11th address in the field', () => {
    const recipientText = Array.from(
      { length: 11 },
      (_, index) => `user${index + 1}@example.org`,
    ).join();

    expect(commitRecipients({ recipients: [], recipientText }).recipientText).toBe(
      'user11@example.org',
    );
  });
});

describe('suggestRecipients', () => {
  const recentAddresses = ['gis@example.org', 'ann@example.org'];

  it('leaves out the addresses that are chips', () => {
    const fields = { recipients: ['GIS@example.org'], recipientText: '' };

    expect(suggestRecipients(fields, recentAddresses)).toEqual(['ann@example.org']);
  });

  it('filters by the typed text', () => {
    const fields = { recipients: [], recipientText: 'Gi' };

    expect(suggestRecipients(fields, recentAddresses)).toEqual(['gis@example.org']);
  });
});
