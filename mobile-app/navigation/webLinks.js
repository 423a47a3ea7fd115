// The web build's addresses, which make the browser's Back and Reload work. On a phone the only deep link is
// the return from sign-in, which the auth feature follows.
import { Platform } from 'react-native';
import { BENEFITS_SCREENS, STACK_SCREENS, TAB_SCREENS } from './screens';

const pathsOf = (screens) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const benefits = { path: TAB_SCREENS.Benefits.path, screens: pathsOf(BENEFITS_SCREENS) };

const linksTo = (config) => ({ enabled: Platform.OS === 'web', prefixes: [], config });

export const APP_LINKS = linksTo({
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { ...pathsOf(TAB_SCREENS), Benefits: benefits } },
    BenefitsOverTabs: { ...benefits, path: 'over-tabs' },
    ...pathsOf(STACK_SCREENS),
  },
});

export const SIGN_IN_LINKS = linksTo({
  initialRouteName: 'SignIn',
  screens: { SignIn: 'sign-in', Card: 'saved-cards' },
});
