import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  createContact,
  deleteContact,
  listAllContacts,
  updateContact,
} from '../services/contactService';
import { filterContacts } from '../utils/contactSearch';
import { useApiMutation } from './useApiMutation';

const invalidatedKeys = [QUERY_KEYS.contacts];

export function useContacts(searchText = '') {
  const select = useCallback(
    contacts => filterContacts(contacts, searchText),
    [searchText],
  );
  return useQuery({
    queryKey: QUERY_KEYS.contacts,
    queryFn: listAllContacts,
    select,
  });
}

/** Updates the contact with `contactId`, or creates one without it. */
export function useSaveContact(contactId) {
  return useApiMutation({
    mutationFn: contact =>
      contactId ? updateContact(contactId, contact) : createContact(contact),
    invalidatedKeys,
    successMessage: 'Contact saved',
  });
}

export function useDeleteContact() {
  return useApiMutation({
    mutationFn: deleteContact,
    invalidatedKeys,
    successMessage: 'Contact deleted',
  });
}
