import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  listActivities,
  markActivitiesRead,
} from '../services/activityService';
import { useIsOnline } from './useConnectivity';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePagedQuery } from './usePagedQuery';

export function useActivities() {
  return usePagedQuery({
    queryKey: QUERY_KEYS.activity,
    fetchPage: listActivities,
    refetchOnMount: 'always',
  });
}

/** Marks visible `activities` as read. The list is not refetched, so new ones stay highlighted. */
export function useMarkActivitiesRead(activities = []) {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const newestUnreadId = activities.find(activity => !activity.isRead)?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: markActivitiesRead,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.unreadCounts }),
  });

  useEffect(() => {
    if (newestUnreadId && isVisible && isOnline) {
      markRead(newestUnreadId);
    }
  }, [isOnline, isVisible, markRead, newestUnreadId]);
}
