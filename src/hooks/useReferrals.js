import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  addReferral,
  getReferral,
  listReferrals,
  revokeReferrerPage,
  updateReferralStatus,
  updateRepNote,
} from '../services/referralService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useToast } from './useToast';

const STATUS_DEPENDENT_KEYS = [
  QUERY_KEYS.referrals,
  QUERY_KEYS.payouts,
  QUERY_KEYS.home,
  QUERY_KEYS.insights,
];

export function useReferrals({ status, searchText }) {
  return usePagedQuery({
    queryKey: [...QUERY_KEYS.referrals, 'list', { status, searchText }],
    fetchPage: cursor => listReferrals({ status, q: searchText, cursor }),
    meta: { isTransient: searchText !== '' },
  });
}

export function useReferral(referralId) {
  return useQuery({
    queryKey: [...QUERY_KEYS.referrals, 'detail', referralId],
    queryFn: () => getReferral(referralId),
  });
}

export function useAddReferral() {
  return useApiMutation({
    mutationFn: addReferral,
    invalidatedKeys: STATUS_DEPENDENT_KEYS,
    successMessage: 'Referral added',
  });
}

export function useUpdateReferralStatus(referralId) {
  const showToast = useToast();
  return useApiMutation({
    mutationFn: status => updateReferralStatus(referralId, status),
    onSuccess: ({ status }) => showToast(`Marked as ${status}`),
    invalidatedKeys: STATUS_DEPENDENT_KEYS,
  });
}

export function useUpdateRepNote(referralId) {
  return useApiMutation({
    mutationFn: repNote => updateRepNote(referralId, repNote),
    invalidatedKeys: [QUERY_KEYS.referrals],
    successMessage: 'Notes saved',
  });
}

export function useRevokeReferrerPage(referralId) {
  return useApiMutation({
    mutationFn: () => revokeReferrerPage(referralId),
    invalidatedKeys: [QUERY_KEYS.referrals],
    successMessage: 'Page turned off',
  });
}
