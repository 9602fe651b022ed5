import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  /** Multiplies the size of characters, words and definitions. */
  contentScale: number;
}

export const ThemeContext = createContext<Theme>({ scheme: 'light', colors: LIGHT_PALETTE, contentScale: 1 });

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates a style sheet for each palette, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(LIGHT_PALETTE)),
    dark: StyleSheet.create(createStyles(DARK_PALETTE)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
