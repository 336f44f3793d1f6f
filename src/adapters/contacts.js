import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

import { AdapterError } from './AdapterError';

/**
 * `denied` can be requested again; `blocked` changes only in the system settings.
 *
 * @typedef {'unasked' | 'granted' | 'limited' | 'denied' | 'blocked'} ContactsPermission
 * @typedef {{name: string, phoneNumbers: string[]}} PhoneContact
 */

const LAST_RESULT_KEY = 'contactsPermission';
const READ_CONTACTS = 'android.permission.READ_CONTACTS';

const PERMISSION_BY_ANDROID_RESULT = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
};

// iOS prompts only once, so its denial is final.
const PERMISSION_BY_IOS_RESULT = {
  authorized: 'granted',
  limited: 'limited',
  denied: 'blocked',
  undefined: 'unasked',
};

export const contacts = {
  /** @returns {Promise<ContactsPermission>} The current state, without a prompt. */
  async getPermission() {
    const lastResult = await AsyncStorage.getItem(LAST_RESULT_KEY);
    return Platform.OS === 'android'
      ? getAndroidPermission(lastResult)
      : getIosPermission(lastResult);
  },

  /** @returns {Promise<ContactsPermission>} */
  async requestPermission() {
    const permission =
      Platform.OS === 'android'
        ? await requestAndroidPermission()
        : await requestIosPermission();
    await AsyncStorage.setItem(LAST_RESULT_KEY, permission);
    return permission;
  },

  /**
   * @returns {Promise<PhoneContact[]>} Numbers as saved; `name` is empty for a
   *   nameless contact. Rejects without permission.
   */
  async readContacts() {
    // The Android module leaves a SecurityException uncaught, which crashes the app.
    if (
      Platform.OS === 'android' &&
      !(await PermissionsAndroid.check(READ_CONTACTS))
    ) {
      throw new AdapterError('permission_denied');
    }
    const records = await Contacts.getAllWithoutPhotos();
    return records.map(parseContactRecord);
  },
};

async function getAndroidPermission(lastResult) {
  if (await PermissionsAndroid.check(READ_CONTACTS)) {
    return 'granted';
  }
  const isRevoked = lastResult === 'granted';
  return isRevoked ? 'denied' : (lastResult ?? 'unasked');
}

// Contacts.checkPermission never resolves on iOS 18+ while access is undetermined
// or limited. Once the prompt is answered, a request only reads the state.
function getIosPermission(lastResult) {
  return lastResult === null ? 'unasked' : requestIosPermission();
}

// Contacts.requestPermission cannot tell `denied` from `blocked` on Android.
async function requestAndroidPermission() {
  const result = await PermissionsAndroid.request(READ_CONTACTS);
  return PERMISSION_BY_ANDROID_RESULT[result];
}

async function requestIosPermission() {
  const result = await Contacts.requestPermission();
  return PERMISSION_BY_IOS_RESULT[result];
}

function parseContactRecord(record) {
  const phoneNumbers = record.phoneNumbers.map(entry => entry.number);
  const fullName = [record.givenName, record.middleName, record.familyName]
    .filter(Boolean)
    .join(' ');
  const name = record.displayName || fullName || record.company || '';
  // Android fills the displayName of a nameless contact with its number.
  return { name: phoneNumbers.includes(name) ? '' : name.trim(), phoneNumbers };
}
