// Every colour, size and shape of the app. LOOK.md explains them.
import { TYPE_SCALE } from '../services/device/textScale';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { sm: 10, md: 16, lg: 24, xl: 32, round: 999 };
export const size = { target: 48, icon: 22, contentWidth: 640, tabBar: 64 };
export const ICON_STROKE = 1.75;

// Headings start large: fully enlarged, one word would not fit a small screen. Five tabs share one row.
export const MAX_TEXT_GROWTH = { title: 1.4, heading: 1.6, tab: 1 };

function font(fontSize, lineHeight, fontWeight, maxGrowth = Infinity) {
  const scale = Math.min(TYPE_SCALE, maxGrowth);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight };
}

export const type = {
  title: font(28, 34, '700', MAX_TEXT_GROWTH.title),
  heading: font(22, 28, '700', MAX_TEXT_GROWTH.heading),
  subheading: font(18, 24, '600'),
  body: font(16, 22, '400'),
  strong: font(16, 22, '600'),
  small: font(14, 20, '400'),
  label: font(14, 18, '600'),
  caption: font(12, 16, '400'),
  tab: font(11, 14, '600', MAX_TEXT_GROWTH.tab),
};

// The card and its code look the same in both themes, as a plastic card would.
const fixedColors = {
  brand: '#8B5CF6',
  cardFrom: '#7c3aed',
  cardTo: '#4c1d95',
  onCard: '#ffffff',
  onCardSecondary: '#ede9fe',
  codeInk: '#000000',
  codePaper: '#ffffff',
  transparent: 'transparent',
};

const light = {
  dark: false,
  colors: {
    ...fixedColors,
    background: '#fdfbfd',
    surface: '#ffffff',
    raised: '#f5f5f5',
    text: '#1e293b',
    secondary: '#475569',
    primary: '#7c3aed',
    onPrimary: '#ffffff',
    success: '#047857',
    warning: '#b45309',
    error: '#b91c1c',
    info: '#1d4ed8',
    border: '#e9e4f0',
    inputBorder: '#8b8799',
    track: '#e9e4f0',
    glass: 'rgba(255, 255, 255, 0.88)',
    scrim: 'rgba(15, 7, 26, 0.48)',
  },
  // Backgrounds, each for text in the colour of the same name.
  tints: {
    primary: '#f3eeff',
    success: '#e7f7f0',
    warning: '#fff7e8',
    error: '#fdecec',
    info: '#eaf1ff',
    secondary: '#f1f2f5',
  },
  shadow: '0 4px 16px rgba(139, 92, 246, 0.08)',
  liftedShadow: '0 8px 28px rgba(109, 40, 217, 0.2)',
};

const dark = {
  dark: true,
  colors: {
    ...fixedColors,
    background: '#0F071A',
    surface: '#1a1a2e',
    raised: '#16213e',
    text: '#f1f5f9',
    secondary: '#a1afc4',
    primary: '#a78bfa',
    onPrimary: '#0F071A',
    success: '#10B981',
    warning: '#f1c40f',
    error: '#f87171',
    info: '#3498db',
    border: '#2e2b47',
    inputBorder: '#6f7089',
    track: '#33304f',
    glass: 'rgba(26, 26, 46, 0.9)',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tints: {
    primary: '#2a2150',
    success: '#0f2c2a',
    warning: '#322a14',
    error: '#381b26',
    info: '#0f2238',
    secondary: '#272a40',
  },
  shadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  liftedShadow: '0 8px 28px rgba(0, 0, 0, 0.55)',
};

export const themes = { light, dark };
