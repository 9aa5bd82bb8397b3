export const notices = {
  titles: { warning: 'Warnings', status: 'Status' },
  openHint: 'Shows the details',
  hiddenCount: '+{{count}}',
  hiddenCountLabel: 'and {{count}} more',
} as const;
