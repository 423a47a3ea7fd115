import { useQuery } from '@tanstack/react-query';
import { api } from '../../../shared/services/apiClient';

/** The tariff that holds for care given in that year. */
export const useCareTypes = (year) =>
  useQuery({ queryKey: ['careTypes', year], queryFn: () => api.listCareTypes(year) });
