import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { getInsights } from '../services/insightService';

export function useInsights(monthCount) {
  return useQuery({
    queryKey: [...QUERY_KEYS.insights, monthCount],
    queryFn: () => getInsights(monthCount),
  });
}
