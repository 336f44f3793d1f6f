import { loadAdapter } from './loadAdapter';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PHONE_NUMBERS = [{ label: 'mobile', number: '098765 43210' }];

function loadIosContacts({ requestResult, records }) {
  const nativeModule = {
    // On iOS 18+ this call never settles while access is undetermined or limited.
    checkPermission: () => new Promise(() => {}),
    requestPermission: jest.fn().mockResolvedValue(requestResult),
    getAllWithoutPhotos: async () => records,
  };
  const contacts = loadAdapter('contacts', 'ios', { Contacts: nativeModule });
  return { contacts, nativeModule };
}

function loadAndroidContacts({ isGranted = false, requestResult, records }) {
  return loadAdapter('contacts', 'android', {
    Contacts: { getAllWithoutPhotos: async () => records },
    PermissionsAndroid: {
      checkPermission: async () => isGranted,
      requestPermission: async () => requestResult,
    },
  });
}

describe('iOS', () => {
  test('getPermission returns unasked without a prompt before any request', async () => {
    const { contacts, nativeModule } = loadIosContacts({});

    expect(await contacts.getPermission()).toBe('unasked');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['authorized', 'granted'],
    ['limited', 'limited'],
    ['denied', 'blocked'],
  ])('requestPermission maps %s to %s', async (requestResult, expected) => {
    const { contacts } = loadIosContacts({ requestResult });

    expect(await contacts.requestPermission()).toBe(expected);
  });

  test('getPermission follows a change made in the system settings', async () => {
    const { contacts, nativeModule } = loadIosContacts({
      requestResult: 'denied',
    });
    await contacts.requestPermission();

    nativeModule.requestPermission.mockResolvedValue('limited');

    expect(await contacts.getPermission()).toBe('limited');
  });

  test.each([
    [{ givenName: 'Asha', middleName: '', familyName: 'Rao' }, 'Asha Rao'],
    [{ givenName: '', familyName: '', company: 'Om Solar' }, 'Om Solar'],
    [{ givenName: '', familyName: '', company: '' }, ''],
  ])('readContacts names the record %j "%s"', async (fields, expectedName) => {
    const { contacts } = loadIosContacts({
      records: [{ ...fields, phoneNumbers: PHONE_NUMBERS }],
    });

    expect(await contacts.readContacts()).toEqual([
      { name: expectedName, phoneNumbers: ['098765 43210'] },
    ]);
  });
});

describe('Android', () => {
  test('getPermission returns unasked before any request', async () => {
    const contacts = loadAndroidContacts({});

    expect(await contacts.getPermission()).toBe('unasked');
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('requestPermission maps %s to %s', async (requestResult, expected) => {
    const contacts = loadAndroidContacts({ requestResult });

    expect(await contacts.requestPermission()).toBe(expected);
  });

  test.each([
    { requestResult: 'never_ask_again', isGranted: false, expected: 'blocked' },
    { requestResult: 'never_ask_again', isGranted: true, expected: 'granted' },
    { requestResult: 'granted', isGranted: false, expected: 'denied' },
  ])(
    'getPermission returns $expected after $requestResult when isGranted=$isGranted',
    async ({ requestResult, isGranted, expected }) => {
      const contacts = loadAndroidContacts({ requestResult, isGranted });

      await contacts.requestPermission();

      expect(await contacts.getPermission()).toBe(expected);
    },
  );

  test.each([
    [{ displayName: 'Rao', givenName: 'Rao', familyName: 'Rao' }, 'Rao'],
    [{ displayName: '098765 43210', givenName: '098765 43210' }, ''],
    [{ displayName: null, givenName: null, company: null }, ''],
  ])('readContacts names the record %j "%s"', async (fields, expectedName) => {
    const contacts = loadAndroidContacts({
      isGranted: true,
      records: [{ ...fields, phoneNumbers: PHONE_NUMBERS }],
    });

    expect(await contacts.readContacts()).toMatchObject([
      { name: expectedName },
    ]);
  });

  test('readContacts rejects without permission', async () => {
    const contacts = loadAndroidContacts({ records: [] });

    await expect(contacts.readContacts()).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});
