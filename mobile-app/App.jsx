// The providers around the navigators. Nothing renders until what the phone stored has been read.
import { QueryClientProvider } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { listenForSignInLinks } from './features/auth';
import { phoneLanguage } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ActivityWatcher } from './shared/components/ActivityWatcher';
import { SystemTheme } from './shared/components/SystemTheme';
import { watchConnection } from './shared/services/connection';
import { keepQueryCache, queryClient, restoreQueryCache } from './shared/services/queryCache';
import { loadSavedStores } from './shared/services/savedStore';
import { restoreSession, watchSessionExpiry } from './shared/services/session/lifecycle';

async function loadFromPhone() {
  await loadSavedStores();
  await Promise.all([restoreSession(), restoreQueryCache()]);
}

/** Android keeps an app running when its language changes. The scheme's own texts are then asked for again. */
function followPhoneLanguage() {
  const foreground = AppState.addEventListener('change', async () => {
    if (phoneLanguage() === i18next.language) return;
    await i18next.changeLanguage(phoneLanguage());
    queryClient.invalidateQueries();
  });
  return () => foreground.remove();
}

function useStartUp() {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    loadFromPhone().finally(() => setLoaded(true));
  }, []);
  useEffect(() => {
    if (!loaded) return undefined;
    const stops = [
      watchConnection(),
      watchSessionExpiry(),
      keepQueryCache(),
      followPhoneLanguage(),
      listenForSignInLinks(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [loaded]);
  return loaded;
}

export function App() {
  const loaded = useStartUp();
  if (!loaded) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <SystemTheme />
          <ActivityWatcher>
            <RootNavigator />
          </ActivityWatcher>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
