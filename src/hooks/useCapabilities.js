import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import { getCapabilities } from '../services/serverService';

// Assumed until the server answers. It refuses a call whose provider is missing.
const ALL_CAPABILITIES = { hasSms: true, hasPayouts: true, hasDirectory: true };

/** @returns {import('../api/schema').CapabilitiesOutput} */
export function useCapabilities() {
  const { data } = useQuery({
    queryKey: QUERY_KEYS.capabilities,
    queryFn: getCapabilities,
    staleTime: Infinity,
  });
  return data ?? ALL_CAPABILITIES;
}
