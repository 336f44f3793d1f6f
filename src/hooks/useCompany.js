import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { invalidateQueryKeys } from '../api/queryClient';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  createCompanyLink,
  deleteCompanyLink,
  getCompanyLink,
  refreshCompanyLink,
  searchCompanies,
} from '../services/companyService';
import { useApiMutation } from './useApiMutation';

const SEARCH_DELAY_MS = 300;
const LINK_KEY = [...QUERY_KEYS.company, 'link'];

const invalidatedKeys = [LINK_KEY, QUERY_KEYS.profile];

export function useCompanyLink() {
  return useQuery({ queryKey: LINK_KEY, queryFn: getCompanyLink });
}

/** Has the server ask the directory about `link`. A failure leaves useCompanyLink as it is. */
export function useCompanyLinkRefresh(link) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...QUERY_KEYS.company, 'refresh', link.id],
    async queryFn() {
      const latestLink = await refreshCompanyLink();
      if (latestLink?.status !== link.status) {
        await invalidateQueryKeys(queryClient, invalidatedKeys);
      }
      return latestLink;
    },
    meta: { isTransient: true },
  });
}

export function useCompanySearch(searchText) {
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  return useQuery({
    queryKey: [...QUERY_KEYS.company, 'search', debouncedText],
    queryFn: () => searchCompanies(debouncedText),
    select: result => result.items,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

export function useCreateCompanyLink() {
  return useApiMutation({
    mutationFn: createCompanyLink,
    invalidatedKeys,
    successMessage: 'Request sent',
  });
}

export function useDeleteCompanyLink(successMessage) {
  return useApiMutation({
    mutationFn: deleteCompanyLink,
    invalidatedKeys,
    successMessage,
  });
}
