import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, pressButton, renderScreen } from '../../support/renderScreen';

const SETTINGS_PATH = '/account/notification-settings';
const ENABLED_SETTINGS = { isUnreadEmailEnabled: true };

const findSwitch = () => screen.findByRole('switch', { name: 'E-mail alerts' });
const renderSettings = () =>
  renderScreen('Settings', { tables: { [SETTINGS_PATH]: ENABLED_SETTINGS } });

test('saves the e-mail switch when it is turned off', async () => {
  await renderSettings();

  fireEvent(await findSwitch(), 'valueChange', false);

  await waitFor(() =>
    expect(api.tables[SETTINGS_PATH]).toEqual({ isUnreadEmailEnabled: false }),
  );
});

test('turns the e-mail switch back on when the save fails', async () => {
  api.setError(`PUT ${SETTINGS_PATH}`, 503, { message: 'Try again later.' });
  await renderSettings();

  fireEvent(await findSwitch(), 'valueChange', false);

  await screen.findByText('Try again later.');
  await waitFor(async () => expect(await findSwitch()).toBeChecked());
});

test('loads the e-mail switch on Try again after a failure', async () => {
  api.setError(`GET ${SETTINGS_PATH}`, 503);
  await renderSettings();
  await screen.findByText('Try again');
  api.setResponse(`GET ${SETTINGS_PATH}`, { body: ENABLED_SETTINGS });

  await pressButton('Try again');

  expect(await findSwitch()).toBeChecked();
});

test('revokes and erases the session at sign-out', async () => {
  const { adapters } = await renderSettings();
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  await screen.findByText('Sign in or get started');
  expect(api.getRequests('DELETE /auth/session')).toHaveLength(1);
  expect(await adapters.keychain.readSession()).toBeNull();
});
