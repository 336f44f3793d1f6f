import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  pressButton,
  renderScreen,
  SESSION,
} from '../../support/renderScreen';

const STORAGE_KEY = `outbox:${SESSION.repId}`;
const BATCH_ID = '0b0f6f0e-5c1d-4c58-9d52-3f6c1f1f7a11';
// Phones hold outboxes in this format, so every later release must still read it.
const VERSION_1_PAYLOAD = `{"version":1,"entries":[{"batch":{"id":"${BATCH_ID}","type":"referral","body":"Know anyone? {link}","recipients":[{"name":"Anita Kulkarni","phone":"+919876543210"}],"deliveryChannel":"sms","offer":{"mode":"on_sale","referralAmount":0,"saleAmount":200000}},"refusal":null}]}`;

const listPostedBatches = () =>
  api.getRequests('POST /request-batches').map(request => request.body);

function acceptBatches(status = 'sent') {
  const recipients = [buildRecord('RecipientOutput', { status })];
  const response = { body: buildRecord('BatchOutput', { recipients }) };
  api.setResponse('POST /request-batches', response);
  api.setResponse('GET /request-batches/{batch_id}', response);
}

async function renderWithStoredBatch(options) {
  await AsyncStorage.setItem(STORAGE_KEY, VERSION_1_PAYLOAD);
  return renderScreen('Requests', options);
}

async function selectRecipientOffline() {
  const app = await renderScreen('Compose', {
    isOnline: false,
    phoneContacts: [{ name: 'Anita Kulkarni', phoneNumbers: ['9876543210'] }],
  });
  await userEvent.press(await screen.findByRole('checkbox'));
  await screen.findByRole('button', { name: /Edit message/ });
  return app;
}

beforeEach(() => acceptBatches());

test('sends a batch stored in format version 1 at launch', async () => {
  await renderWithStoredBatch();

  await screen.findByText('1 sent');

  expect(listPostedBatches()).toEqual([
    JSON.parse(VERSION_1_PAYLOAD).entries[0].batch,
  ]);
});

test('removes a batch from storage once the server accepts it', async () => {
  await renderWithStoredBatch();

  await screen.findByText('1 sent');

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test('reports a text that the worker has not finished as sending', async () => {
  acceptBatches('queued');

  await renderWithStoredBatch();

  expect(await screen.findByText('1 sending')).toBeOnTheScreen();
});

test('has stored a batch by the time it is reported as queued', async () => {
  await selectRecipientOffline();

  await pressButton('Send to 1 person');

  await screen.findByText(/^Queued/);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('+919876543210');
});

test('stays on Compose when the batch cannot be stored', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"version":2}');
  const { getRoute } = await selectRecipientOffline();

  await pressButton('Send to 1 person');

  await screen.findByText(/We couldn't save this request/);
  expect(getRoute().name).toBe('Compose');
});

test('retries with the same id on foreground after a server error', async () => {
  api.setError('POST /request-batches', 503);
  await renderWithStoredBatch();
  await screen.findByText("Not sent yet. We'll keep trying.");
  acceptBatches();

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  await screen.findByText('1 sent');
  expect(listPostedBatches().map(({ id }) => id)).toEqual([BATCH_ID, BATCH_ID]);
});

test('keeps a batch when a 401 signs the rep out', async () => {
  api.setError('POST /request-batches', 401);
  await renderWithStoredBatch();

  await screen.findByText("You've been signed out.");

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(VERSION_1_PAYLOAD);
});

test("does not send another rep's batch", async () => {
  await renderWithStoredBatch({
    session: { repId: 'another-rep', token: 'another-token' },
  });

  await screen.findByText('No requests yet');

  expect(listPostedBatches()).toEqual([]);
});

describe('a batch that the server refuses', () => {
  beforeEach(() => {
    api.setError('POST /request-batches', 422, { message: 'Shorten it.' });
    return renderWithStoredBatch();
  });

  test('stays listed with the reason', async () => {
    expect(await screen.findByText('Shorten it.')).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    await pressButton('Discard request to Anita');

    await pressButton('Discard request');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  test('is replaced by its edited version', async () => {
    await pressButton('Edit request to Anita');
    acceptBatches();

    await pressButton('Send to 1 person');

    await screen.findByText('1 sent');
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
  });
});
