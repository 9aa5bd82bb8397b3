import { buildReport } from '@/test/builders/reportBuilders';

import type { ReportFields } from './report';
import { findSendBlocker, type SendBlocker } from './sendBlocker';

const SMALL_SIZE = { encodedByteCount: 10_000, bodyLength: 500 };
const TEN_ADDRESSES = Array.from({ length: 10 }, (_, index) => `user${index}@example.org`);

describe('findSendBlocker', () => {
  it.each<[SendBlocker, Partial<ReportFields>]>([
    ['missingTitle', { title: ' \n' }],
    ['missingRecipient', { recipients: [], recipientText: ' , ' }],
    ['invalidRecipient', { recipientText: 'bo@example' }],
    ['tooManyRecipients', { recipients: TEN_ADDRESSES, recipientText: 'bo@example.org' }],
  ])('finds %s', (expectedBlocker, fields) => {
    expect(findSendBlocker(buildReport(fields), SMALL_SIZE)).toBe(expectedBlocker);
  });

  it('counts an address that is not a chip yet', () => {
    const report = buildReport({ recipients: [], recipientText: 'gis@example.org' });

    expect(findSendBlocker(report, SMALL_SIZE)).toBeNull();
  });

  it('blocks a message over 25 MB', () => {
    expect(findSendBlocker(buildReport(), { ...SMALL_SIZE, encodedByteCount: 25_000_001 })).toBe(
      'tooLarge',
    );
  });

  it('blocks a body that an Android intent cannot carry', () => {
    expect(findSendBlocker(buildReport(), { ...SMALL_SIZE, bodyLength: 100_001 })).toBe(
      'tooMuchText',
    );
  });
});
