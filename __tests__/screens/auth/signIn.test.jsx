import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  fillField,
  pressButton,
  renderScreen,
  SESSION,
} from '../../support/renderScreen';

const EMAIL = 'priya@example.com';

const renderCodeEntry = () =>
  renderScreen('CodeEntry', { session: null, params: { email: EMAIL } });

test('asks for the code after the address is sent', async () => {
  await renderScreen('SignIn', { session: null });
  await fillField('E-mail address', EMAIL);

  await pressButton('Send me a code');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

test("shows the server's message when it refuses to send a code", async () => {
  api.setError('POST /auth/start', 429, { message: 'Too many codes.' });
  await renderScreen('SignIn', { session: null });

  await pressButton('Send me a code');

  expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
});

test('submits a code that is pasted with a space', async () => {
  await renderCodeEntry();

  await fillField('6-digit code', '123 456');

  await waitFor(() =>
    expect(api.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: EMAIL, code: '123456' } },
    ]),
  );
});

test('stores the session in the keychain after a correct code', async () => {
  api.setResponse('POST /auth/code', { body: SESSION });
  const { adapters } = await renderCodeEntry();

  await fillField('6-digit code', '123456');

  await waitFor(async () =>
    expect(await adapters.keychain.readSession()).toEqual(SESSION),
  );
});

test('signs out and erases the token on a 401', async () => {
  api.setError('GET /contacts', 401);

  const { adapters } = await renderScreen('Contacts');

  await screen.findByText('Sign in or get started');
  expect(await adapters.keychain.readSession()).toBeNull();
});

test("removes the rep's stored cache at sign-out", async () => {
  const cacheKey = `queryCache:${SESSION.repId}`;
  api.setError('POST /contacts', 401);
  await renderScreen('ContactForm');
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContain(cacheKey),
  );

  await pressButton('Save contact');

  await screen.findByText('Sign in or get started');
  expect(await AsyncStorage.getAllKeys()).not.toContain(cacheKey);
});

test('keeps the session on a 503', async () => {
  api.setError('GET /contacts', 503);

  const { adapters } = await renderScreen('Contacts');

  await screen.findByText("This didn't load");
  expect(await adapters.keychain.readSession()).toEqual(SESSION);
});
