import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { updateStoredOutbox } from '../../../src/store/outboxStorage';
import { claimPasskeyOffer } from '../../../src/store/passkeyOfferStorage';
import {
  api,
  buildRecord,
  pressButton,
  renderScreen,
  SESSION,
} from '../../support/renderScreen';

const SUMMARY_ROUTE = 'GET /account/deletion-summary';
const CONFIRM_LABEL = 'Delete my account';

const getButton = name => screen.getByRole('button', { name });

function setSummary(fields) {
  api.setResponse(SUMMARY_ROUTE, {
    body: buildRecord('DeletionSummaryOutput', fields),
  });
}

async function openSheet(options) {
  const result = await renderScreen('Settings', options);
  await pressButton('Delete account');
  await screen.findByText('Delete your account?');
  return result;
}

async function confirmDeletion() {
  await waitFor(() => expect(getButton(CONFIRM_LABEL)).toBeEnabled());
  await pressButton(CONFIRM_LABEL);
}

test('names the unpaid total before the confirmation', async () => {
  setSummary({ unpaidAmount: 250_000 });

  await openSheet();

  expect(await screen.findByText(/owe referrers ₹2,500/)).toBeOnTheScreen();
});

test('disables deletion while a payout is processing', async () => {
  setSummary({ hasProcessingPayout: true });

  await openSheet();

  await screen.findByText(/still processing/);
  expect(getButton(CONFIRM_LABEL)).toBeDisabled();
});

test('disables deletion when the unpaid total cannot be read', async () => {
  api.setError(SUMMARY_ROUTE, 503);

  await openSheet();

  await screen.findByText("We couldn't check your payouts.");
  expect(getButton(CONFIRM_LABEL)).toBeDisabled();
});

test('disables deletion while offline', async () => {
  await openSheet({ isOnline: false });

  expect(getButton('Offline')).toBeDisabled();
});

test('keeps the session when the server refuses the deletion', async () => {
  api.setError('DELETE /account', 409, { message: 'A payout has started.' });
  const { adapters } = await openSheet();

  await confirmDeletion();

  await screen.findByText('A payout has started.');
  expect(await adapters.keychain.readSession()).toEqual(SESSION);
});

test('erases the token, the cache and the outbox from the phone', async () => {
  const entry = { batch: buildRecord('BatchInput'), refusal: 'Refused.' };
  await updateStoredOutbox(SESSION.repId, () => [entry]);
  await claimPasskeyOffer(SESSION.repId);
  const { adapters } = await openSheet();
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toHaveLength(3),
  );

  await confirmDeletion();

  await screen.findByText('Your account was deleted');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await adapters.keychain.readSession()).toBeNull();
});

test('cancels scheduled notifications', async () => {
  const { notifications } = (await openSheet()).adapters;
  const date = new Date(Date.now() + 3_600_000);
  await notifications.scheduleNotification({ id: 'reminder', date });

  await confirmDeletion();

  await screen.findByText('Your account was deleted');
  expect(notifications.scheduledNotifications).toEqual([]);
});
