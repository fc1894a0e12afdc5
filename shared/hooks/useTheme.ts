import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, type ColorScheme, type ThemeColors } from '@/shared/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: Colors[colorScheme] };
}

/** Builds a StyleSheet for each colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(Colors.light)),
    dark: StyleSheet.create(createStyles(Colors.dark)),
  };
  return () => stylesByScheme[use(ColorSchemeContext)];
}
