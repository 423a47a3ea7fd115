// Keeps the status bar and the phone's other own parts in the app's theme.
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTheme } from '../hooks/useTheme';
import { showNativeTheme } from '../services/device/nativeTheme';
import { useThemeStore } from '../services/themeStore';

export function SystemTheme() {
  const choice = useThemeStore((state) => state.theme);
  const theme = useTheme();
  useEffect(() => showNativeTheme(choice, theme), [choice, theme]);
  return <StatusBar style={theme.dark ? 'light' : 'dark'} />;
}
