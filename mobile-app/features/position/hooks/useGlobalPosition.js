import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';

export const useGlobalPosition = (year) =>
  useHolderQuery({ queryKey: ['globalPosition', year], queryFn: () => api.getGlobalPosition(year) });
