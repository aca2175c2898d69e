import { type Palette, PALETTES } from '@Constants/Palette';
import { useTheme } from '@Contexts/ThemeContext';
import { StyleSheet } from 'react-native';

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useSheet() {
    return sheets[useTheme().scheme];
  };
}
