import { AdapterError } from '../../src/adapters/AdapterError';
import { PHONE_CONTACTS } from './phoneContacts';

export function createFakeContacts({
  contactsPermission = 'granted',
  contactsPermissionAfterRequest,
  phoneContacts = PHONE_CONTACTS,
}) {
  let permission = contactsPermission;
  return {
    async getPermission() {
      return permission;
    },
    async requestPermission() {
      const defaultResult = permission === 'unasked' ? 'granted' : permission;
      permission = contactsPermissionAfterRequest ?? defaultResult;
      return permission;
    },
    async readContacts() {
      if (permission !== 'granted' && permission !== 'limited') {
        throw new AdapterError('permission_denied');
      }
      return phoneContacts;
    },
    /** Simulates a change in the system settings. */
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
