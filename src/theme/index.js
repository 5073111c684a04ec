import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export { MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from './tokens';

export const THEMES = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

/**
 * Returns `{ scheme, colors }`. A tone (primary, success, warning, danger, best or neutral) names
 * the pair `colors[tone]` and `colors[tone + 'Tint']`.
 */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of `createStyles(colors)` for the current theme. */
export function createUseStyles(createStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(createStyles(colors)));
  };
}
