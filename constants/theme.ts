/** Colour tokens. Each key is also a NativeWind colour, as in `bg-surface`. */
export const COLORS = {
  background: '#F0E6D2',
  header: '#D9C6A5',
  panel: '#E2D1B2',
  surface: '#FBF9F5',
  primary: '#656E55',
  'primary-dark': '#4A5D23',
  'primary-light': '#B7C9A6',
  'on-primary': '#FFFFFF',
  'on-primary-light': '#2B3A10',
  secondary: '#E5D4C1',
  'on-secondary': '#4A3725',
  heading: '#7A4F2E',
  text: '#2F2F2F',
  'text-muted': '#5C4F42',
  border: '#A68B5B',
  input: '#F7F5F2',
  warning: '#F6D48A',
  'on-warning': '#5A3700',
  danger: '#A3473B',
  'danger-dark': '#8A3328',
  'danger-light': '#F9E9E4',
  overlay: '#22251EE8',
  'on-overlay': '#FFFFFF',
  'overlay-positive': '#8FE060',
  'overlay-negative': '#FF9C8C',
  scrim: '#22251E8C',
  viewfinder: '#14160F',
  basemap: '#E4E3DF',
  'location-accuracy': '#4A5D232E',
  sky: '#8FB1D6',
  horizon: '#E3E8EC',
  ground: '#4B4D52',
} as const;

export type ColorToken = keyof typeof COLORS;

/** Font tokens. Each key is also a NativeWind font family, as in `font-display`. */
export const FONT_FAMILIES = {
  display: 'Cinzel_700Bold',
  body: 'CrimsonText_400Regular',
  'body-bold': 'CrimsonText_700Bold',
  mono: 'SpaceMono_400Regular',
  'mono-bold': 'SpaceMono_700Bold',
} as const;

/** The largest multiple of the normal size to which the system's text setting scales text. */
export const MAX_FONT_SCALE = 2;

/** From this scale, labels no longer fit side by side on a small phone, so layouts change. */
export const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

export const SHADOWS = {
  card: { boxShadow: '0 2px 6px rgba(122, 79, 46, 0.14)' },
  floating: { boxShadow: '0 2px 16px rgba(34, 37, 30, 0.24)' },
} as const;

/** Android's `sw600dp` qualifier, which also separates iPads from iPhones. */
export const TABLET_MIN_WIDTH_PX = 600;
export const SIDE_PANEL_WIDTH_PX = 372;
export const SIDE_PANEL_MARGIN_PX = 12;

/** Colours of the drawn guide pictures. Real features always take theirs from the map. */
export const ILLUSTRATION_COLORS = {
  sky: '#CFE0EC',
  grass: '#7A8B5C',
  road: '#55565A',
  water: '#1E88FF',
  gas: '#E8B400',
  sewer: '#22B14C',
} as const;
