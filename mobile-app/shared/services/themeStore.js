import { createSavedStore } from './savedStore';

export const THEME_CHOICES = ['system', 'light', 'dark'];

export const useThemeStore = createSavedStore('settings', { theme: 'system' });

export const chooseTheme = (theme) => useThemeStore.setState({ theme });
