import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { listAwards } from '../services/awardService';

export function useAwards() {
  return useQuery({ queryKey: QUERY_KEYS.awards, queryFn: listAwards });
}
