import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

function renderReferrals(fieldSets, params) {
  const referrals = fieldSets.map(fields =>
    buildRecord('ReferralSummaryOutput', { leadName: 'Sana Nair', ...fields }),
  );
  return renderScreen('Referrals', {
    params,
    tables: { '/referrals': referrals },
  });
}

const getLatestQuery = () => api.getRequests('GET /referrals').at(-1).query;
const getTomorrow = () => addDays(new Date(), 1).toISOString();

test('shows the empty state without referrals', async () => {
  await renderReferrals([]);

  expect(await screen.findByText('No referrals yet')).toBeOnTheScreen();
});

test.each([
  [{ dueAmount: 200_000, paidAmount: 50_000 }, '₹2,000 due'],
  [{ processingAmount: 200_000, paidAmount: 50_000 }, '₹2,000 processing'],
  [{ paidAmount: 50_000 }, '₹500 paid'],
])('shows the payout totals %j as "%s"', async (totals, expectedText) => {
  await renderReferrals([totals]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the follow-up of an open referral', async () => {
  await renderReferrals([{ status: 'contacted', followUpAt: getTomorrow() }]);

  expect(await screen.findByText('Follow up tomorrow')).toBeOnTheScreen();
});

test('hides the follow-up of a lost referral', async () => {
  await renderReferrals([{ status: 'lost', followUpAt: getTomorrow() }]);
  await screen.findByText('Sana Nair');

  expect(screen.queryByText('Follow up tomorrow')).not.toBeOnTheScreen();
});

test('marks a referral that has a warning', async () => {
  await renderReferrals([{ hasWarning: true }]);

  expect(await screen.findByLabelText('Has a warning')).toBeOnTheScreen();
});

test('requests the status of the selected filter', async () => {
  const { user } = await renderReferrals([]);

  await user.press(await screen.findByRole('tab', { name: 'Sold' }));

  await waitFor(() => expect(getLatestQuery().status).toBe('sold'));
});

test('selects All when a deep link has an unknown status', async () => {
  await renderReferrals([], { status: 'archived' });

  expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
});

test('sends the trimmed search text to the server', async () => {
  await renderReferrals([]);
  await pressButton('Search referrals');

  await fillField('Search name or number', 'sana ');

  await waitFor(() => expect(getLatestQuery().q).toBe('sana'));
});

test('closing the search returns to the whole list', async () => {
  await renderReferrals([]);
  await pressButton('Search referrals');
  await fillField('Search name or number', 'sana');
  await screen.findByText('No results');

  await pressButton('Close search');

  expect(await screen.findByText('No referrals yet')).toBeOnTheScreen();
});
