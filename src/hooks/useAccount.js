import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  deleteAccount,
  getDeletionSummary,
  getNotificationSettings,
  updateNotificationSettings,
} from '../services/accountService';
import { updateStoredOutbox } from '../store/outboxStorage';
import { removePasskeyOffer } from '../store/passkeyOfferStorage';
import { endSession, selectRepId } from '../store/sessionSlice';
import { useApiMutation } from './useApiMutation';

export function useNotificationSettings() {
  return useQuery({
    queryKey: QUERY_KEYS.account,
    queryFn: getNotificationSettings,
  });
}

export function useUpdateNotificationSettings() {
  return useApiMutation({
    mutationFn: updateNotificationSettings,
    invalidatedKeys: [QUERY_KEYS.account],
    // A scope sends quick toggles one at a time, so that the last one wins.
    scope: { id: 'notificationSettings' },
  });
}

export function useDeletionSummary() {
  return useQuery({
    queryKey: [...QUERY_KEYS.payouts, 'deletionSummary'],
    queryFn: getDeletionSummary,
    // The rep must never confirm against a cached total.
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Deletes the account, and then what this phone would keep after a mere sign-out. */
export function useDeleteAccount() {
  const dispatch = useDispatch();
  const repId = useSelector(selectRepId);
  return useApiMutation({
    mutationFn: deleteAccount,
    onSuccess: () =>
      Promise.all([
        dispatch(endSession()),
        updateStoredOutbox(repId, () => []),
        removePasskeyOffer(repId),
      ]),
    successMessage: 'Your account was deleted',
  });
}
