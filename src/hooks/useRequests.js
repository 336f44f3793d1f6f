import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  createBatch,
  getBatch,
  getRequest,
  listCooldowns,
  listRequests,
  retryRequest,
  sendReminder,
} from '../services/requestService';
import { isQueued } from '../utils/requests';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const QUEUED_REFETCH_INTERVAL_MS = 2000;

export const KEYS_CHANGED_BY_SENDING = [
  QUERY_KEYS.requests,
  QUERY_KEYS.contacts,
  QUERY_KEYS.home,
  QUERY_KEYS.insights,
];

export function useRequests() {
  return usePagedQuery({
    queryKey: [...QUERY_KEYS.requests, 'list'],
    fetchPage: listRequests,
  });
}

export function useRequest(requestId) {
  return useQuery({
    queryKey: [...QUERY_KEYS.requests, 'detail', requestId],
    queryFn: () => getRequest(requestId),
    refetchInterval: ({ state }) =>
      state.data && isQueued(state.data) ? QUEUED_REFETCH_INTERVAL_MS : false,
  });
}

export function useBatch(batchId) {
  return useQuery({
    queryKey: [...QUERY_KEYS.requests, 'batch', batchId],
    queryFn: () => getBatch(batchId),
    refetchInterval: ({ state }) =>
      state.data?.recipients.some(isQueued)
        ? QUEUED_REFETCH_INTERVAL_MS
        : false,
  });
}

/** `data` maps each number that cannot be sent a request of `type` yet to the time when it can. */
export function useCooldownEnds(type) {
  const select = useCallback(
    ({ items }) =>
      new Map(
        items
          .filter(cooldown => cooldown.type === type)
          .map(({ phone, endsAt }) => [phone, endsAt]),
      ),
    [type],
  );
  return useQuery({
    queryKey: [...QUERY_KEYS.requests, 'cooldowns'],
    queryFn: listCooldowns,
    select,
  });
}

export function useRetryRequest(requestId) {
  return useApiMutation({
    mutationFn: phone => retryRequest(requestId, phone),
    invalidatedKeys: KEYS_CHANGED_BY_SENDING,
    successMessage: 'Sending it again',
  });
}

export function useSendReminder(requestId) {
  return useApiMutation({
    mutationFn: () => sendReminder(requestId),
    invalidatedKeys: [QUERY_KEYS.requests],
    successMessage: 'Reminder on its way',
  });
}

/** Creates a request that the rep delivers. `request` is null if its recipient was skipped. */
export function useCreateSharedRequest() {
  return useApiMutation({
    async mutationFn(batch) {
      const [recipient] = (await createBatch(batch)).recipients;
      const request =
        recipient.requestId && (await getRequest(recipient.requestId));
      return { recipient, request };
    },
    invalidatedKeys: KEYS_CHANGED_BY_SENDING,
  });
}
