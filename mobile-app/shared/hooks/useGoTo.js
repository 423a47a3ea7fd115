import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { rootRouteTo } from '../constants/routes';

/** Gives `goTo(screen, params)`, which opens any screen from any other. */
export function useGoTo() {
  const navigation = useNavigation();
  return useCallback(
    (screen, screenParams) => {
      const { name, params } = rootRouteTo(screen, screenParams);
      navigation.navigate(name, params, { pop: name === 'Tabs' });
    },
    [navigation],
  );
}
