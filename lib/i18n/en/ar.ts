export const ar = {
  title: 'AR view',
  briefDisclaimer: 'Not a locate',
  disclaimer: 'Records only – not a locate',
  lowAccuracy: 'Low accuracy – overlay may be misplaced',
  noPosition: 'Assets are hidden until your position is known. Move to open sky.',
  noHeading: 'Assets are hidden until the compass responds. If this lasts, use 2D.',
  unknownDatum: 'May be {{distance}} off – set the datum offset in Receivers',
  continueWithoutLocation: 'Continue without location',
  map2d: '2D',
  menu: 'More',
  display: {
    title: 'Overlay',
    trace: 'Ground trace',
    band: 'Uncertainty band',
    labels: 'Labels',
  },
  guide: {
    title: 'AR guide',
    skip: 'Skip',
    next: 'Next',
    previous: 'Previous',
    progress: '{{pageNumber}} of {{pageCount}}',
    trace: {
      title: 'Follow the dashed trace',
      message:
        'Each tube is a pipe or cable, drawn at its depth. The dashed trace marks the ground directly above it, and drop lines join the two.',
    },
    band: {
      title: 'Allow for the whole band',
      message:
        'The asset can be anywhere in the hatched band, which can cover all the ground. A GNSS receiver narrows it. Always get a locate before digging.',
    },
    depth: {
      title: 'Check the depth label',
      message:
        'A solid tube has a recorded depth, or one estimated from its elevation. A striped tube’s depth is only assumed.',
      recordedLayerName: 'Water',
      assumedLayerName: 'Gas',
    },
    align: {
      title: 'Align to what you see',
      message:
        'Open Nudge and choose Align to an asset. Stand on a manhole to correct the shift, then aim at a distant one to correct the rotation.',
    },
  },
} as const;
