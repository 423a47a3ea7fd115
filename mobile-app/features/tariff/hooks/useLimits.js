import { useHolderQuery } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';

export const LIMITS_KEY = ['limits'];

/** Every member's LimitUsage of the categories that they have used, so that switching member asks for nothing. */
export const useLimits = (year) =>
  useHolderQuery({ queryKey: [...LIMITS_KEY, year], queryFn: () => api.listLimits(year) });

export const usageOf = (usages, beneficiaryId) =>
  usages.filter((usage) => usage.beneficiaryId === beneficiaryId);
