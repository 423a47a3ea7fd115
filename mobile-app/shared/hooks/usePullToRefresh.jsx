import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from './useSession';
import { useTheme } from './useTheme';

/** A scroll view's `refreshControl`. It spins only after a pull, never for a refresh in the background. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  }
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
