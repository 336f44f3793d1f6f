import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  getPayoutSettings,
  updatePayoutSettings,
} from '../services/payoutSettingsService';
import { useApiMutation } from './useApiMutation';

export function usePayoutSettings() {
  return useQuery({
    queryKey: QUERY_KEYS.payoutSettings,
    queryFn: getPayoutSettings,
  });
}

export function useUpdatePayoutSettings() {
  return useApiMutation({
    mutationFn: updatePayoutSettings,
    invalidatedKeys: [QUERY_KEYS.payoutSettings, QUERY_KEYS.home],
    successMessage: 'Offer saved for future requests',
  });
}
