/** Background classes, each with the text colour that has enough contrast on it. */
export const TONES = {
  primary: { backgroundClass: 'bg-primary', color: 'on-primary' },
  positive: { backgroundClass: 'bg-primary-light', color: 'on-primary-light' },
  neutral: { backgroundClass: 'bg-secondary', color: 'on-secondary' },
  warning: { backgroundClass: 'bg-warning', color: 'on-warning' },
  danger: { backgroundClass: 'bg-danger-light', color: 'danger' },
  overlay: { backgroundClass: 'bg-overlay', color: 'on-overlay' },
} as const;

export type Tone = keyof typeof TONES;
