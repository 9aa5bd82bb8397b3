export const feature = {
  hitIndex: '{{hitNumber}} of {{hitCount}} here',
  nextHit: '{{hitNumber}} of {{hitCount}} here, show the next asset',
  distance: 'Distance',
  inside: 'Inside',
  nearEdge: 'Near edge',
  edgeDistance: 'Edge {{distance}} {{accuracy}}',
  farAway: 'Far away',
  depthLocation: { nearest: 'nearest you', start: 'at its start' },
  elevation: 'Elevation',
  diameter: 'Diameter',
  noAttributes: 'This layer has no attributes to show.',
  addToReport: 'Add to report',
} as const;
