import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { raiseBrightness, restoreBrightness } from '../services/brightness';

/** Full brightness while the screen is in front. Every way out restores it: Back, the home button, a lapse. */
export function useFullBrightness() {
  useFocusEffect(
    useCallback(() => {
      raiseBrightness();
      const listener = AppState.addEventListener('change', (state) =>
        state === 'active' ? raiseBrightness() : restoreBrightness(),
      );
      return () => {
        listener.remove();
        restoreBrightness();
      };
    }, []),
  );
}
