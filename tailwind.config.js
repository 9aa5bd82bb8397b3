const { COLORS, FONT_FAMILIES } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      // Outside `extend`, the preset's Courier New would replace `mono` on phones.
      fontFamily: FONT_FAMILIES,
      borderRadius: { control: '14px', card: '16px', tile: '18px', sheet: '26px' },
    },
  },
};
