import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { invalidateQueryKeys } from '../api/queryClient';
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
  });
}

/** Marks visible `activities` as read, and returns the ids of those that it has marked. */
export function useMarkActivitiesRead(activities = []) {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState([]);
  const unreadIds = activities
    .filter(({ isRead }) => !isRead)
    .map(({ id }) => id);
  const [newestUnreadId] = unreadIds;
  const { mutate: markRead } = useMutation({
    mutationFn: markActivitiesRead,
    onMutate: () => setMarkedIds(ids => [...ids, ...unreadIds]),
    onSuccess: () =>
      invalidateQueryKeys(queryClient, [
        QUERY_KEYS.activity,
        QUERY_KEYS.unreadCounts,
      ]),
  });

  useEffect(() => {
    if (newestUnreadId && isVisible && isOnline) {
      markRead(newestUnreadId);
    }
  }, [isOnline, isVisible, markRead, newestUnreadId]);

  return markedIds;
}
