import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { DARK_THEME, LIGHT_THEME } from '../styles/theme';

const styleSheetsByTheme = new Map([
  [LIGHT_THEME, new WeakMap()],
  [DARK_THEME, new WeakMap()],
]);

function getStyleSheet(theme, createStyles) {
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return styleSheets.get(createStyles);
}

/** Returns the style sheet of `createStyles(theme)`, which is built once per theme. */
export function useStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}
