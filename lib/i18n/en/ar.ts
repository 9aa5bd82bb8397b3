export const ar = {
  title: 'AR view',
  disclaimer: 'Records only – not a locate',
  lowAccuracy: 'Low accuracy – overlay may be misplaced',
  noPosition: 'Assets are hidden until your position is known. Move to open sky.',
  noHeading: 'Assets are hidden until the compass responds. If this lasts, use 2D.',
  unknownDatum: 'Datum offset not set – may be {{distance}} off',
  continueWithoutLocation: 'Continue without location',
  map2d: '2D',
  display: {
    title: 'Overlay',
    trace: 'Ground trace',
    band: 'Uncertainty band',
    labels: 'Labels',
  },
  guide: {
    title: 'Reading the overlay',
    skip: 'Skip',
    next: 'Next',
    previous: 'Previous',
    progress: '{{pageNumber}} of {{pageCount}}',
    trace: {
      title: 'Follow the dashed trace',
      message:
        'A buried tube lines up with the wrong patch of road. The dashed trace lies on the ground directly above it, and drop lines join the two.',
    },
    band: {
      title: 'It can be anywhere in the band',
      message:
        'The stippled band adds up the error of your position, your compass and the record. A GNSS receiver narrows it. Always get a locate before digging.',
    },
    depth: {
      title: 'Know where a depth came from',
      message:
        'Recorded depths come from the asset record. Estimated ones are worked out from its height. A hollow tube with hoops is only assumed: nobody recorded its depth.',
      recordedLabel: 'Water · {{depth}}',
    },
    align: {
      title: 'Align to something you can see',
      message:
        'Open Nudge and choose Align to an asset. Stand on a manhole to correct the shift, then aim at a distant one to correct the rotation.',
    },
  },
} as const;
