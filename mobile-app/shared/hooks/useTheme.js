import clsx from 'clsx';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes } from '../constants/theme';
import { useThemeStore } from '../services/themeStore';

export function useTheme() {
  const choice = useThemeStore((state) => state.theme);
  const system = useColorScheme();
  return themes[choice === 'system' ? system : choice] ?? themes.light;
}

/** Makes a hook that gives the styles for the present theme. Each theme's sheet is built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

/** Conditional styles by name: `pickStyles(styles, 'chip', { selected })`. */
export const pickStyles = (styles, ...names) =>
  clsx(names)
    .split(' ')
    .map((name) => styles[name]);
