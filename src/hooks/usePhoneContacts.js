import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { buildPhoneRecipients } from '../utils/recipients';
import { useApiMutation } from './useApiMutation';

const PERMISSION_KEY = ['contactsPermission'];
// The address book needs no network, and stays out of the stored cache.
const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  refetchOnReconnect: false,
  meta: { isTransient: true },
};

/** `permission` is undefined until it is known. `query.data` has one recipient per number. */
export function usePhoneContacts() {
  const { contacts } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: PERMISSION_KEY,
    queryFn: () => contacts.getPermission(),
  });
  const query = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['phoneContacts', permission],
    queryFn: async () => buildPhoneRecipients(await contacts.readContacts()),
    enabled: permission === 'granted' || permission === 'limited',
  });
  const permissionRequest = useApiMutation({
    mutationFn: () => contacts.requestPermission(),
    onSuccess: result => queryClient.setQueryData(PERMISSION_KEY, result),
  });

  return {
    permission,
    isRefused: permission === 'denied' || permission === 'blocked',
    requestPermission: permissionRequest.mutate,
    query,
  };
}
