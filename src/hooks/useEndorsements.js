import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  getRatingSummary,
  listEndorsements,
  updateEndorsementVisibility,
} from '../services/endorsementService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useToast } from './useToast';

export function useEndorsements() {
  return usePagedQuery({
    queryKey: [...QUERY_KEYS.endorsements, 'list'],
    fetchPage: listEndorsements,
  });
}

export function useRatingSummary() {
  return useQuery({
    queryKey: [...QUERY_KEYS.endorsements, 'summary'],
    queryFn: getRatingSummary,
  });
}

export function useUpdateEndorsementVisibility(endorsementId) {
  const showToast = useToast();
  return useApiMutation({
    mutationFn: visible => updateEndorsementVisibility(endorsementId, visible),
    invalidatedKeys: [QUERY_KEYS.endorsements, QUERY_KEYS.home],
    onSuccess: ({ visible }) =>
      showToast(
        visible ? 'Shown on your public page' : 'Hidden from your public page',
      ),
  });
}
