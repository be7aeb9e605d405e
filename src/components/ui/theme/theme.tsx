import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorScheme, type ColorToken, type Palette, PALETTES } from './palette';

type ThemeViewProps = { colorScheme: ColorScheme; className?: string; children: ReactNode };

const TINT_OPACITY = 0.15;

const ColorSchemeContext = createContext<ColorScheme>('dark');

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--color-${token}`,
    toRgbChannels(color),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  dark: createColorVariables(PALETTES.dark),
  light: createColorVariables(PALETTES.light),
};

/** Supplies one palette to the Tailwind color classes and to `usePalette`. */
export function ThemeView({ colorScheme, className, children }: ThemeViewProps): ReactNode {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeScheme()];
}

/** Returns the background for an icon or initials drawn in `color`. */
export function useTint(color: ColorToken): string {
  return applyOpacity(usePalette()[color], TINT_OPACITY);
}
