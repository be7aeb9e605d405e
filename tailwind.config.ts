import type { Config } from 'tailwindcss';

import { PALETTES } from './src/components/ui/theme/palette';

const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`])
);

export default {
  content: ['./src/components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    screens: { narrow: { max: '359px' } },
    // One family per weight: Android replaces a runtime-loaded font when fontWeight is set.
    fontFamily: {
      body: ['Inter_400Regular'],
      strong: ['Inter_600SemiBold'],
      heading: ['Jost_600SemiBold'],
    },
    fontWeight: {},
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['13px', '18px'],
      base: ['15px', '20px'],
      // No line height: iOS misaligns a single-line TextInput that has one.
      md: '16px',
      lg: ['18px', '24px'],
      xl: ['22px', '28px'],
      '2xl': ['26px', '32px'],
      '3xl': ['32px', '38px'],
      '4xl': ['44px', '52px'],
    },
    borderRadius: {
      none: '0px',
      sm: '6px',
      lg: '12px',
      xl: '14px',
      '2xl': '18px',
      '3xl': '24px',
      full: '9999px',
    },
  },
} satisfies Config;
