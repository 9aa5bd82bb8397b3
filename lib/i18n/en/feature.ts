export const feature = {
  hitIndex: '{{hitNumber}} of {{hitCount}} here',
  nextHit: '{{hitNumber}} of {{hitCount}} here, show the next asset',
  distance: 'Distance',
  inside: 'Inside',
  edgeDistance: '{{distance}} from the edge',
  farAway: 'Far away',
  noFix: 'Waiting for position',
  elevation: 'Elevation',
  diameter: 'Diameter',
  noAttributes: 'This layer has no attributes to show.',
  addToReport: 'Add to report',
} as const;
