import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { invalidateQueryKeys } from '../api/queryClient';
import { QUERY_KEYS } from '../api/queryKeys';
import { useAdapters } from '../context/AdaptersContext';
import {
  getConversation,
  listConversations,
  listMessages,
  markConversationRead,
  retryMessage,
  sendMessage,
} from '../services/messageService';
import { draftSent } from '../store/messageDraftsSlice';
import { useApiMutation } from './useApiMutation';
import { useIsOnline } from './useConnectivity';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePagedQuery } from './usePagedQuery';

const THREAD_KEYS = [QUERY_KEYS.messages, QUERY_KEYS.conversations];
const UNREAD_KEYS = [
  QUERY_KEYS.conversations,
  QUERY_KEYS.unreadCounts,
  QUERY_KEYS.home,
];

export function useConversations() {
  return usePagedQuery({
    queryKey: QUERY_KEYS.conversations,
    fetchPage: listConversations,
  });
}

export function useConversation(referralId) {
  return useQuery({
    queryKey: [...QUERY_KEYS.conversations, referralId],
    queryFn: () => getConversation(referralId),
  });
}

/** The thread's messages, newest first. */
export function useMessages(referralId) {
  return usePagedQuery({
    queryKey: [...QUERY_KEYS.messages, referralId],
    fetchPage: cursor => listMessages(referralId, cursor),
  });
}

export function useSendMessage(referralId) {
  const dispatch = useDispatch();
  return useApiMutation({
    mutationFn: draft => sendMessage(referralId, draft),
    onSuccess: (message, { body }) => dispatch(draftSent({ referralId, body })),
    // The first message also marks a new referral as contacted.
    invalidatedKeys: [...THREAD_KEYS, QUERY_KEYS.referrals, QUERY_KEYS.home],
  });
}

export function useRetryMessage(referralId) {
  return useApiMutation({
    mutationFn: messageId => retryMessage(referralId, messageId),
    invalidatedKeys: THREAD_KEYS,
  });
}

/** Marks the visible thread as read, and removes the notifications of its replies. */
export function useMarkConversationRead(conversation, messages = []) {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const unreadCount = conversation?.unreadCount;
  const newestMessageId = messages[0]?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: messageId =>
      markConversationRead(conversation.referralId, messageId),
    onMutate: () =>
      messages
        .filter(message => message.direction === 'in')
        .slice(0, unreadCount)
        .forEach(reply => notifications.cancelNotification(reply.id)),
    onSuccess: () => invalidateQueryKeys(queryClient, UNREAD_KEYS),
  });

  useEffect(() => {
    if (unreadCount && newestMessageId && isVisible && isOnline) {
      markRead(newestMessageId);
    }
  }, [isOnline, isVisible, markRead, newestMessageId, unreadCount]);
}
