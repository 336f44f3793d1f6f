import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  deletePayoutAccount,
  getPayoutAccount,
  linkPayoutAccount,
} from '../services/payoutAccountService';
import { useApiMutation } from './useApiMutation';

const invalidatedKeys = [QUERY_KEYS.payoutAccount, QUERY_KEYS.home];

export function usePayoutAccount() {
  return useQuery({
    queryKey: QUERY_KEYS.payoutAccount,
    queryFn: getPayoutAccount,
  });
}

export function useLinkPayoutAccount() {
  return useApiMutation({ mutationFn: linkPayoutAccount, invalidatedKeys });
}

export function useDeletePayoutAccount() {
  return useApiMutation({
    mutationFn: deletePayoutAccount,
    invalidatedKeys,
    successMessage: 'Payout account removed',
  });
}
