import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once for each theme, and returns the hook that selects them. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = { light: defineStyles(LIGHT_THEME), dark: defineStyles(DARK_THEME) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
