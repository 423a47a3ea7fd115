import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { BY_CURSOR, itemsIn } from '../../../shared/hooks/useHolderQuery';
import { api } from '../../../shared/services/apiClient';

export const useFaq = () => useQuery({ queryKey: ['faq'], queryFn: () => api.listFaq() });

export const useContacts = () => useQuery({ queryKey: ['contacts'], queryFn: () => api.listContacts() });

/** Its data is the articles loaded so far, newest first. */
export const useNews = () =>
  useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['news'],
    queryFn: ({ pageParam }) => api.listNews(pageParam),
    select: itemsIn,
  });
