import { screen, waitFor } from '@testing-library/react-native';
import {
  FAILED_FIELDS,
  PAID_FIELDS,
  renderPayoutDetail,
  setPayoutUpdate,
} from '../../support/payouts';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
} from '../../support/renderScreen';

test('shows the reference on the receipt', async () => {
  await renderPayoutDetail(PAID_FIELDS);

  expect(await screen.findByText('401234567890')).toBeOnTheScreen();
});

test('says that the payer recorded a manual payment', async () => {
  await renderPayoutDetail({ ...PAID_FIELDS, method: 'cash' });

  expect(await screen.findByText(/Recorded by the payer/)).toBeOnTheScreen();
});

test('shares the receipt as a picture', async () => {
  const { adapters } = await renderPayoutDetail(PAID_FIELDS);

  await pressButton('Share receipt');

  await waitFor(() =>
    expect(adapters.share.sharedItems).toEqual([
      { fileName: 'saakh-receipt.png' },
    ]),
  );
});

test('keeps the reference of a reversed payment in the history', async () => {
  const attempt = buildRecord('PayoutAttemptOutput', {
    status: 'reversed',
    failureReason: 'reversed',
    providerRef: '401234567890',
  });
  await renderPayoutDetail({ ...FAILED_FIELDS, attempts: [attempt] });

  expect(await screen.findByText(/Reference 401234567890/)).toBeOnTheScreen();
});

test.each([
  ['processing', { status: 'processing' }],
  ['paid through the provider', PAID_FIELDS],
  ['cancelled with its sale', { status: 'cancelled', isSaleUndone: true }],
])('offers no change to a payout that is %s', async (condition, fields) => {
  await renderPayoutDetail(fields);

  await screen.findByText('See the referral');
  expect(
    screen.queryByRole('button', {
      name: /^(Pay|Correct|Cancel|Undo|Restore) /,
    }),
  ).not.toBeOnTheScreen();
});

test('saves a corrected UPI ID without paying', async () => {
  await renderPayoutDetail();
  await pressButton('Correct UPI ID');
  await fillField('UPI ID', 'farhan@ybl');

  await pressButton('Save UPI ID');

  await screen.findByText('UPI ID saved');
  const writes = api.requests.filter(({ method }) => method !== 'GET');
  expect(writes.map(({ body }) => body)).toEqual([{ upiId: 'farhan@ybl' }]);
});

test('cancels a payout after the confirmation', async () => {
  const { payout } = await renderPayoutDetail();
  setPayoutUpdate('PUT /payouts/{payout_id}/cancellation', payout, {
    status: 'cancelled',
  });
  await pressButton('Cancel this payout');

  await pressButton('Cancel payout');

  expect(
    await screen.findByText('Cancelled payout to Farhan Shaikh'),
  ).toBeOnTheScreen();
});

test('restores a cancelled payout', async () => {
  const { payout } = await renderPayoutDetail({ status: 'cancelled' });
  setPayoutUpdate('DELETE /payouts/{payout_id}/cancellation', payout, {
    status: 'due',
  });

  await pressButton('Restore payout');

  expect(await screen.findByText('Due to Farhan Shaikh')).toBeOnTheScreen();
});

test('undoes a manual record after the confirmation', async () => {
  const { payout } = await renderPayoutDetail({
    ...PAID_FIELDS,
    method: 'upi_app',
  });
  setPayoutUpdate('DELETE /payouts/{payout_id}/manual-payment', payout, {
    status: 'due',
  });
  await pressButton('Undo this record');

  await pressButton('Mark as not paid');

  expect(await screen.findByText('Due to Farhan Shaikh')).toBeOnTheScreen();
});
