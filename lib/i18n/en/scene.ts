export const scene = {
  depth: {
    title: { recorded: 'Recorded depth', estimated: 'Estimated depth', assumed: 'Assumed depth' },
    source: { recorded: 'recorded', estimated: 'estimated', assumed: 'assumed' },
    reference: { top: 'to top', center: 'to centre', invert: 'to invert' },
    belowGround: '{{length}} deep',
    aboveGround: '{{length}} above ground',
    withReference: '{{value}} {{reference}}',
    withSource: '{{value}} ({{source}})',
    short: { recorded: '{{value}}', estimated: 'est. {{value}}', assumed: 'depth assumed' },
  },
  nearestAsset: 'Nearest asset',
  distanceAway: '{{distance}} away, {{accuracy}}',
  nearestAssetDetail: '{{name}} · {{distance}}',
  cameraFailed: {
    title: 'The camera did not start',
    message: 'Close any other app that is using the camera, then try again.',
  },
} as const;
