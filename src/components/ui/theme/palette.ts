const DARK_PALETTE = {
  background: '#161718',
  surface: '#222426',
  'surface-variant': '#2E3133',
  border: '#363A3C',
  foreground: '#F4F5F5',
  'muted-foreground': '#A6ABAD',
  primary: '#14DCC6',
  'on-primary': '#04211E',
  'primary-container': '#1B3835',
  warning: '#FBBF4A',
  'warning-container': '#3B3020',
  error: '#FF8A80',
  'error-container': '#3F2624',
  scrim: '#000000',
  'category-1': '#14DCC6',
  'category-2': '#7DB4FF',
  'category-3': '#FBBF4A',
  'category-4': '#C3A1FF',
  'category-5': '#FF94B8',
  'category-6': '#A6ABAD',
};

export type Palette = typeof DARK_PALETTE;
export type ColorToken = keyof Palette;
export type ColorScheme = 'dark' | 'light';

const LIGHT_PALETTE: Palette = {
  background: '#F3F5F5',
  surface: '#FFFFFF',
  'surface-variant': '#E8ECEC',
  border: '#DBE0E0',
  foreground: '#14191A',
  'muted-foreground': '#566062',
  primary: '#00756A',
  'on-primary': '#FFFFFF',
  'primary-container': '#D9F3EF',
  warning: '#8A5700',
  'warning-container': '#FDF0D5',
  error: '#B9281D',
  'error-container': '#FDE6E3',
  scrim: '#000000',
  'category-1': '#00756A',
  'category-2': '#1F63C4',
  'category-3': '#8A5700',
  'category-4': '#7342CC',
  'category-5': '#B82D62',
  'category-6': '#566062',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

const NAME_COLORS = ['category-1', 'category-2', 'category-3', 'category-4', 'category-5'] as const;

/** Returns the same category color for the same `name`. */
export function getNameColor(name: string): ColorToken {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_COLORS[hash % NAME_COLORS.length] ?? 'category-1';
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
