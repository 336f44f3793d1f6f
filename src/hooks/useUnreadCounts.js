import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { getUnreadCounts } from '../services/activityService';

const ZERO_COUNTS = { messageCount: 0, activityCount: 0 };

/** @returns {import('../api/schema').UnreadCountsOutput} Zeros until the counts load. */
export function useUnreadCounts() {
  const { data } = useQuery({
    queryKey: QUERY_KEYS.unreadCounts,
    queryFn: getUnreadCounts,
  });
  return data ?? ZERO_COUNTS;
}
