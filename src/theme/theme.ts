import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { memoize } from '@/domain/memoize';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize(({ colors }: Theme) => StyleSheet.create(createStyles(colors)), 2);

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
