import { screen } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const renderPasskeys = (passkeys, options) =>
  renderScreen('Passkeys', { tables: { '/passkeys': passkeys }, ...options });

test('lists a passkey after it is added', async () => {
  const passkey = buildRecord('PasskeyOutput', { name: 'Samsung Pass' });
  api.setResponse('POST /passkeys', () => {
    api.tables['/passkeys'] = [passkey];
    return { body: passkey };
  });
  await renderPasskeys([]);

  await pressButton('Add a passkey');

  expect(await screen.findByText('Samsung Pass')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'No passkey was added.'],
  ['already_exists', 'This phone already has your passkey.'],
  ['failed', /couldn't make a passkey/],
])('explains the registration error %s', async (passkeyError, expected) => {
  await renderPasskeys([], { passkeyError });

  await pressButton('Add a passkey');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('says so when the phone does not support passkeys', async () => {
  await renderPasskeys([], { passkeyError: 'unsupported' });

  expect(await screen.findByText(/can't use passkeys/)).toBeOnTheScreen();
});

test('removes a passkey after the confirmation', async () => {
  await renderPasskeys([buildRecord('PasskeyOutput', { name: 'Bitwarden' })]);
  await pressButton('Remove Bitwarden');

  await pressButton('Remove');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
