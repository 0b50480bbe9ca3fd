import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';

const sheetsByFactory = new WeakMap();

function getStyleSheet(createStyles, theme) {
  if (!sheetsByFactory.has(createStyles)) {
    sheetsByFactory.set(createStyles, new Map());
  }
  const sheetsByTheme = sheetsByFactory.get(createStyles);
  if (!sheetsByTheme.has(theme)) {
    sheetsByTheme.set(theme, StyleSheet.create(createStyles(theme)));
  }
  return sheetsByTheme.get(theme);
}

/** Returns the style sheet that `createStyles` builds from the theme, cached per theme. */
export function useStyles(createStyles) {
  return getStyleSheet(createStyles, useTheme());
}
