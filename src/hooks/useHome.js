import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { getHomeSummary } from '../services/homeService';

export function useHomeSummary() {
  return useQuery({ queryKey: QUERY_KEYS.home, queryFn: getHomeSummary });
}
