export const maps = {
  search: 'Search maps',
  modified: 'Modified {{date}}',
  demoSubtitle: 'Sample utilities around you',
  offlineBanner: 'You are offline. Showing downloaded maps.',
  unreachableBanner: 'No answer from the server. Showing downloaded maps.',
  loadFailed: 'Cannot load your maps',
  empty: {
    title: 'No maps yet',
    message: 'No web maps shared with you.',
    hint: 'Ask your GIS team to share one.',
  },
  noMatches: {
    title: 'No matches',
    message: 'No map matches “{{searchText}}”.',
    action: 'Show all maps',
  },
  noDownloads: {
    title: 'No downloaded maps',
    message: 'When you are back online, open a map and choose Download for offline.',
  },
  detailTitle: 'Map',
  openAr: 'Open AR',
  open2d: 'Open 2D',
  arUnsupported: 'AR needs a camera and motion sensors, which this device lacks.',
  openFailed: 'Cannot open this map',
  notDownloaded: {
    title: 'Not downloaded',
    message: 'This map needs a connection. Download it when you are back online.',
  },
} as const;
