import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
} from '../../support/renderScreen';
import { renderReferral } from './renderReferral';

const JANUARY_2 = new Date(2025, 0, 2).toISOString();
const SOURCE_REQUEST = buildRecord('SourceRequestOutput', {
  recipientName: 'Vikram Rao',
  createdAt: JANUARY_2,
});
const ORIGINAL_REFERRAL = buildRecord('OriginalReferralOutput', {
  referrerName: 'Anita Kulkarni',
  createdAt: JANUARY_2,
});

const buildSalePayout = status =>
  buildRecord('PayoutOutput', {
    kind: 'sale',
    status,
    amount: 200_000,
    payeeName: 'Farhan Shaikh',
  });

async function listStatusActions() {
  await screen.findByText('Sana Nair');
  return screen
    .queryAllByRole('button', { name: /^(Mark \w+|Reopen|Undo sale)$/ })
    .map(button => button.props.accessibilityLabel);
}

test.each([
  ['new', ['Mark sold', 'Mark lost', 'Mark contacted']],
  ['contacted', ['Mark sold', 'Mark lost']],
  ['sold', ['Undo sale']],
  ['lost', ['Reopen']],
])('a %s referral offers %j', async (status, expectedActions) => {
  await renderReferral({ status });

  expect(await listStatusActions()).toEqual(expectedActions);
});

test('a sale whose payout is processing cannot be undone', async () => {
  await renderReferral({
    status: 'sold',
    payouts: [buildSalePayout('processing')],
  });

  expect(await listStatusActions()).toEqual([]);
});

test('shows the new status after Mark sold', async () => {
  await renderReferral();

  await pressButton('Mark sold');

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test.each([
  [null, 'New'],
  [JANUARY_2, 'Contacted'],
])('Reopen with contactedAt=%s returns to %s', async (contactedAt, label) => {
  await renderReferral({ status: 'lost', contactedAt });

  await pressButton('Reopen');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('Undo sale first names the payout that it cancels', async () => {
  await renderReferral({ status: 'sold', payouts: [buildSalePayout('due')] });

  await pressButton('Undo sale');

  expect(
    await screen.findByText(/₹2,000 payout to Farhan Shaikh is cancelled/),
  ).toBeOnTheScreen();
});

test("shows the server's reason for refusing a status", async () => {
  await renderReferral();
  api.setError('PUT /referrals/{referral_id}/status', 409, {
    message: 'This referral is marked lost.',
  });

  await pressButton('Mark sold');

  expect(
    await screen.findByText('This referral is marked lost.'),
  ).toBeOnTheScreen();
});

test.each([
  ['duplicate', /Anita Kulkarni already referred this lead on 2 Jan/],
  ['self_referred', /Farhan Shaikh gave their own number/],
  ['forwarded', /Your link went to Vikram Rao/],
])('explains the %s warning', async (warning, expectedMessage) => {
  await renderReferral({
    warnings: [warning],
    sourceRequest: SOURCE_REQUEST,
    originalReferral: ORIGINAL_REFERRAL,
  });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a duplicate links to the original referral', async () => {
  const { getRoute } = await renderReferral({
    warnings: ['duplicate'],
    originalReferral: ORIGINAL_REFERRAL,
  });

  await pressButton('View the first referral');

  expect(getRoute().params).toEqual({ referralId: ORIGINAL_REFERRAL.id });
});

test.each([
  ['Sent 2 Jan 2025', SOURCE_REQUEST],
  ['None, added by you', null],
])('describes the source request as "%s"', async (expected, sourceRequest) => {
  await renderReferral({ sourceRequest });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("Call opens the dialer with the lead's number", async () => {
  const { adapters } = await renderReferral();

  await pressButton('Call Sana Nair');

  expect(adapters.linking.openedUrls).toEqual(['tel:+919988776655']);
});

test('Call shows the number on a device without a dialer', async () => {
  const { adapters } = await renderReferral();
  adapters.linking.openDialer = () => Promise.reject(new Error('No handler'));

  await pressButton('Call Sana Nair');

  expect(await screen.findByText(/Dial \+91 99887 76655/)).toBeOnTheScreen();
});

test('Message opens the conversation', async () => {
  const { getRoute } = await renderReferral();

  await pressButton('Message Sana');

  expect(getRoute().name).toBe('Conversation');
});

test('Call replaces Message when the server cannot send texts', async () => {
  const tables = { '/capabilities': buildRecord('CapabilitiesOutput') };

  await renderReferral({}, { tables });

  expect(await screen.findByText('Call Sana')).toBeOnTheScreen();
});

test("revokes the referrer's page after confirmation", async () => {
  await renderReferral({ hasReferrerPage: true });
  await pressButton("Turn off the referrer's page");

  await pressButton('Turn off page');

  await waitFor(() =>
    expect(
      api.getRequests('DELETE /referrals/{referral_id}/referrer-page'),
    ).toHaveLength(1),
  );
});

test('shows saved notes on the referral', async () => {
  await renderReferral();
  await pressButton(/Add notes/);
  await fillField('About Sana Nair', 'Quoted 5 kW.');

  await pressButton('Save notes');

  expect(await screen.findByText('Quoted 5 kW.')).toBeOnTheScreen();
});

test('asks before leaving edited notes', async () => {
  await renderReferral();
  await pressButton(/Add notes/);
  await fillField('About Sana Nair', 'Quoted 5 kW.');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
