import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInScreen } from '../features/auth';
import { CardScreen } from '../features/home';
import { withCrashBoundary } from '../shared/components/CrashBoundary';
import { rootRouteTo } from '../shared/constants/routes';
import { useTheme } from '../shared/hooks/useTheme';
import { useConnectionStore } from '../shared/services/connectionStore';
import { rememberPlace, useSessionStore } from '../shared/services/session/sessionStore';
import { BenefitsNavigator } from './BenefitsNavigator';
import { STACK_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import { APP_LINKS, SIGN_IN_LINKS } from './webLinks';

const Stack = createNativeStackNavigator();

const SIGN_IN_SCREENS = { SignIn: { component: SignInScreen }, Card: { component: CardScreen } };
const APP_SCREENS = {
  Tabs: { component: TabNavigator },
  // For a screen that covers the tabs and leads to one of Benefits, such as Contacts, so that Back returns to it.
  BenefitsOverTabs: { component: BenefitsNavigator },
  ...STACK_SCREENS,
};

function Navigator({ screens, ...container }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background, card: colors.surface } };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      {...container}
    >
      <Stack.Navigator screenLayout={withCrashBoundary} screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Offline nobody can sign in, so a card that is being shown stays when the session lapses. */
function stateAtOpenCard() {
  const staysOpen = useSessionStore.getState().lastCard?.isOpen && !useConnectionStore.getState().online;
  return staysOpen ? { routes: [{ name: 'SignIn' }, { name: 'Card' }] } : undefined;
}

function SignInNavigator() {
  const [initialState] = useState(stateAtOpenCard);
  return <Navigator screens={SIGN_IN_SCREENS} linking={SIGN_IN_LINKS} initialState={initialState} />;
}

function stateAtRememberedPlace() {
  const { place } = useSessionStore.getState();
  if (!place) return undefined;
  const route = rootRouteTo(place.name, place.params);
  return { routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route] };
}

function HolderNavigator() {
  const navigation = useNavigationContainerRef();
  const [initialState] = useState(stateAtRememberedPlace);

  function rememberWhereToResume() {
    const { name, params } = navigation.getCurrentRoute();
    rememberPlace(STACK_SCREENS[name]?.resumes ? { name, params } : null);
  }
  return (
    <Navigator
      ref={navigation}
      screens={APP_SCREENS}
      linking={APP_LINKS}
      initialState={initialState}
      onReady={rememberWhereToResume}
      onStateChange={rememberWhereToResume}
    />
  );
}

/** Each mode gets a navigator of its own, so that no screen outlives the session that opened it. */
export function RootNavigator() {
  const mode = useSessionStore((state) => state.mode);
  if (mode === 'signedOut') return <SignInNavigator />;
  if (mode === 'visitor') return <Navigator key={mode} screens={APP_SCREENS} linking={APP_LINKS} />;
  return <HolderNavigator key={mode} />;
}
