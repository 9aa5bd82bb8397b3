import { selectNoticeLayout } from './noticeLayout';

const PHONE = { isTablet: false, hasIllustration: false, isViewSmall: false, hasLargeText: false };

it.each([
  ['two warnings on a phone', { warningCount: 2 }, 'full'],
  ['three warnings on a phone', { warningCount: 3 }, 'summary'],
  ['two warnings above a sheet', { warningCount: 2, isViewSmall: true }, 'summary'],
  [
    'an illustration above a sheet',
    { warningCount: 1, hasIllustration: true, isViewSmall: true },
    'summary',
  ],
  ['five warnings on a tablet', { warningCount: 5, isTablet: true }, 'full'],
  ['large text on a tablet', { warningCount: 5, isTablet: true, hasLargeText: true }, 'summary'],
  ['large text on a phone', { warningCount: 2, hasLargeText: true }, 'first'],
  ['large text above a sheet', { warningCount: 2, hasLargeText: true, isViewSmall: true }, 'count'],
])('selects the layout for %s', (_title, conditions, expectedLayout) => {
  expect(selectNoticeLayout({ ...PHONE, ...conditions })).toBe(expectedLayout);
});
