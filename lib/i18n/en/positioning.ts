export const positioning = {
  source: { device: 'device', receiver: 'receiver, {{quality}}' },
  quality: {
    none: 'no fix',
    autonomous: 'autonomous',
    dgps: 'DGPS',
    rtkFloat: 'RTK float',
    rtkFixed: 'RTK fixed',
  },
  estimatedAccuracy: '{{accuracy}} (estimated)',
  headingAccuracy: 'heading ~{{degrees}}°',
  headingUnknown: 'heading unsure',
  shift: 'E {{east}} · N {{north}} · Up {{up}}',
} as const;
