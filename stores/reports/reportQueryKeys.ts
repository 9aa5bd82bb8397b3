export const reportQueryKeys = {
  all: ['reports'],
  list: ['reports', 'list'],
  recentRecipients: ['reports', 'recentRecipients'],
  storageBytes: ['reports', 'storageBytes'],
  details: ['reports', 'detail'],
  detail: (reportId: string) => ['reports', 'detail', reportId],
};
