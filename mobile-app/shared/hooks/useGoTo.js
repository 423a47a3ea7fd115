import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { rootRouteTo } from '../constants/routes';

/** A screen of the Benefits drawer, opened from outside it, has nothing behind it there: Back returns to the caller. */
function routeFrom(navigator, screen, screenParams) {
  const route = rootRouteTo(screen, screenParams);
  const isInDrawer = screen !== 'Benefits' && route.params?.screen === 'Benefits';
  if (!isInDrawer || navigator === 'drawer') return route;
  const alone = { state: { routes: [{ name: screen, params: screenParams }] } };
  return navigator === 'tab' ? rootRouteTo('Benefits', alone) : { name: 'BenefitsOverTabs', params: alone };
}

/** Gives `goTo(screen, params)`, which opens any screen from any other. */
export function useGoTo() {
  const navigation = useNavigation();
  return useCallback(
    (screen, screenParams) => {
      const { name, params } = routeFrom(navigation.getState().type, screen, screenParams);
      navigation.navigate(name, params, { pop: name === 'Tabs' });
    },
    [navigation],
  );
}
