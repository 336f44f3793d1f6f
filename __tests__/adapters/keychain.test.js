import { loadAdapter } from './loadAdapter';

const SESSION = { repId: 'rep-1', token: 'token-1' };

function loadKeychain() {
  const entries = new Map();
  const keychain = loadAdapter('keychain', 'ios', {
    RNKeychainManager: {
      setGenericPasswordForOptions: async (options, username, password) =>
        entries.set(options.service, { ...options, username, password }),
      getGenericPasswordForOptions: async ({ service }) =>
        entries.get(service) ?? false,
      resetGenericPasswordForOptions: async ({ service }) =>
        entries.delete(service),
    },
  });
  return { keychain, entries };
}

test('readSession returns null when nothing is saved', async () => {
  const { keychain } = loadKeychain();

  expect(await keychain.readSession()).toBeNull();
});

test('readSession returns the saved session', async () => {
  const { keychain } = loadKeychain();

  await keychain.saveSession(SESSION);

  expect(await keychain.readSession()).toEqual(SESSION);
});

test('clearSession removes the saved session', async () => {
  const { keychain } = loadKeychain();
  await keychain.saveSession(SESSION);

  await keychain.clearSession();

  expect(await keychain.readSession()).toBeNull();
});

test('saveSession restricts the token to this device', async () => {
  const { keychain, entries } = loadKeychain();

  await keychain.saveSession(SESSION);

  expect([...entries.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
});
