import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  fillField,
  pressButton,
  renderScreen,
  SESSION,
} from '../../support/renderScreen';

const renderSignIn = options =>
  renderScreen('SignIn', { session: null, ...options });

test('stores the session after a passkey is verified', async () => {
  api.setResponse('POST /auth/passkey/verify', { body: SESSION });
  const { adapters } = await renderSignIn();

  await pressButton('Use a passkey');

  await waitFor(async () =>
    expect(await adapters.keychain.readSession()).toEqual(SESSION),
  );
});

test.each(['cancelled', 'no_passkey', 'failed'])(
  'points to the code after the passkey error %s',
  async passkeyError => {
    await renderSignIn({ passkeyError });

    await pressButton('Use a passkey');

    expect(await screen.findByText(/sign in with a code/i)).toBeOnTheScreen();
  },
);

test("shows the server's reason for refusing a passkey", async () => {
  const message = 'That passkey was removed.';
  api.setError('POST /auth/passkey/verify', 422, { message });
  await renderSignIn();

  await pressButton('Use a passkey');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('offers only the code when the phone does not support passkeys', async () => {
  await renderSignIn({ passkeyError: 'unsupported' });

  await screen.findByText('Send me a code');
  expect(screen.queryByText('Use a passkey')).not.toBeOnTheScreen();
});

test('offers a passkey after the first sign-in by code', async () => {
  api.setResponse('POST /auth/code', { body: SESSION });
  await renderSignIn();
  await pressButton('Send me a code');

  await fillField('6-digit code', '123456');

  expect(await screen.findByText('Skip the code next time')).toBeOnTheScreen();
});
