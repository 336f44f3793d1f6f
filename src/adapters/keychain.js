import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** @typedef {{repId: string, token: string}} Session */

const SERVICE = 'com.saakh.app.session';

export const keychain = {
  /** @returns {Promise<Session | null>} */
  async readSession() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials
      ? { repId: credentials.username, token: credentials.password }
      : null;
  },

  /** @param {Session} session */
  async saveSession({ repId, token }) {
    await setGenericPassword(repId, token, {
      service: SERVICE,
      // THIS_DEVICE_ONLY stops a backup from restoring the token to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearSession() {
    await resetGenericPassword({ service: SERVICE });
  },
};
