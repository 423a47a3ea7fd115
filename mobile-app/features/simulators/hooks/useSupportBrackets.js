import { useQuery } from '@tanstack/react-query';
import { api } from '../../../shared/services/apiClient';

export const useSupportBrackets = () =>
  useQuery({ queryKey: ['supportBrackets'], queryFn: () => api.listSupportBrackets() });
