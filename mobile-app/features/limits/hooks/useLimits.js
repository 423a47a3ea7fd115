import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';

/** Every member's LimitUsage for care given in that year, so that switching member asks for nothing. */
export const useLimits = (year) =>
  useHolderQuery({ queryKey: ['limits', year], queryFn: () => api.listLimits(year) });

export const findUsage = (usages, beneficiaryId, category) =>
  usages?.find((usage) => usage.beneficiaryId === beneficiaryId && usage.category === category);
