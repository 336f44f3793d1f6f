import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildPayout,
  FAILED_FIELDS,
  PAID_FIELDS,
  setPayoutUpdate,
} from '../../support/payouts';
import { api, pressButton, renderScreen } from '../../support/renderScreen';

const PAY_ROUTE = 'POST /payouts/{payout_id}/pay';

const renderPayouts = tables => renderScreen('Payouts', { tables });

test('shows the total owed and the total paid this financial year', async () => {
  await renderPayouts({
    '/payout-summary': {
      owedAmount: 300_000,
      owedCount: 3,
      financialYearPaidAmount: 1_850_000,
    },
  });

  expect(await screen.findByText('₹3,000')).toBeOnTheScreen();
  expect(
    screen.getByText('3 payouts · ₹18,500 paid this financial year'),
  ).toBeOnTheScreen();
});

test('shows the empty state when nothing is owed', async () => {
  await renderPayouts();

  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
});

test('shows the cause of a failure in its row', async () => {
  await renderPayouts({ '/payouts': [buildPayout(FAILED_FIELDS)] });

  expect(
    await screen.findByText('Failed: the bank declined it'),
  ).toBeOnTheScreen();
});

test('lists paid payouts under Paid', async () => {
  api.setResponse('GET /payouts', ({ query }) => ({
    body: {
      items: query.status === 'paid' ? [buildPayout(PAID_FIELDS)] : [],
      nextCursor: null,
    },
  }));
  const { user } = await renderPayouts();

  await user.press(await screen.findByRole('tab', { name: 'Paid' }));

  expect(await screen.findByText(/Referral of Sana Nair/)).toBeOnTheScreen();
});

test("ignores the second tap of a double tap that hits another payout's button", async () => {
  const payouts = [buildPayout(), buildPayout({ payeeName: 'Vikram Rao' })];
  setPayoutUpdate(PAY_ROUTE, payouts[0], { status: 'processing' });
  await renderPayouts({ '/payouts': payouts });
  const payButtons = await screen.findAllByRole('button', { name: /^Pay ₹/ });

  fireEvent.press(payButtons[0]);
  fireEvent.press(payButtons[1]);

  await screen.findByText(/^Sending/);
  expect(api.getRequests(PAY_ROUTE)).toHaveLength(1);
});

test('shares the CSV of a financial year with its byte order mark', async () => {
  api.setResponse('GET /financial-years/{start_year}/payouts.csv', {
    body: '\ufeffअनिता,500',
  });
  const { adapters } = await renderPayouts({
    '/financial-years': [{ startYear: 2026, paidAmount: 50_000, paidCount: 1 }],
  });
  await pressButton('Export payouts');

  await pressButton('Export FY 2026–27');

  await waitFor(() =>
    expect(adapters.share.sharedItems).toEqual([
      {
        fileName: 'saakh-payouts-2026-2027.csv',
        mimeType: 'text/csv',
        text: '\ufeffअनिता,500',
      },
    ]),
  );
});

test('says that there is nothing to export before the first payment', async () => {
  await renderPayouts();

  await pressButton('Export payouts');

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
