import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { LIMITS_KEY, TARIFF_KEY } from '../../tariff';

/** Refreshes a year's limits and tariff, unless they have just come, whenever another member or year comes into view. */
export function useRefreshOnChange(beneficiaryId, year) {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      if (!beneficiaryId) return;
      for (const key of [LIMITS_KEY, TARIFF_KEY])
        client.refetchQueries({ queryKey: [...key, year], stale: true }, { cancelRefetch: false });
    }, [client, beneficiaryId, year]),
  );
}
