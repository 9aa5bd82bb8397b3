export const symbology = {
  legend: 'Legend for {{layerName}}',
  other: 'Other',
  noValue: 'No value',
  range: '{{minValue}} – {{maxValue}}',
  upTo: 'Up to {{maxValue}}',
  stop: '{{fieldLabel}}: {{value}}',
  showMore: 'Show more ({{hiddenCount}} left)',
  showFewer: 'Show fewer',
  simplified: 'Simplified symbol – it looks different in the office map.',
  identicalClasses: 'Some classes look the same here. Tap an asset to read its record.',
} as const;
