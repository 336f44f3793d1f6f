import { screen } from '@testing-library/react-native';
import { api, pressButton, renderScreen } from '../../support/renderScreen';

const INSIGHTS = {
  referralCount: 5,
  saleCount: 2,
  rewardAmount: 650_000,
  rewardAmountPerSale: 325_000,
  funnel: { requestCount: 8, openedCount: 6, referralCount: 4, saleCount: 2 },
  months: [
    { startDate: '2026-12-01', referralCount: 4, saleCount: 2 },
    { startDate: '2027-01-01', referralCount: 1, saleCount: 0 },
  ],
  topReferrers: [
    {
      name: 'Anita Kulkarni',
      phone: '+919876543210',
      referralCount: 3,
      saleCount: 1,
      rewardAmount: 350_000,
    },
  ],
};

const renderInsights = fields =>
  renderScreen('Insights', {
    tables: { '/insights': { ...INSIGHTS, ...fields } },
  });

test('shows the reward cost per sale in rupees', async () => {
  await renderInsights();

  expect(await screen.findByText('₹3,250')).toBeOnTheScreen();
});

test('shows no cost per sale before the first sale', async () => {
  await renderInsights({ saleCount: 0, rewardAmountPerSale: null });

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

test('states a funnel stage as a share of the requests', async () => {
  await renderInsights();

  expect(await screen.findByLabelText('Opened: 6, 75%')).toBeOnTheScreen();
});

test('accounts for referrals outside the funnel', async () => {
  await renderInsights();

  expect(await screen.findByText(/Plus 1 referral added/)).toBeOnTheScreen();
});

test("describes a month's bar to screen readers", async () => {
  await renderInsights();

  expect(
    await screen.findByLabelText('December 2026: 4 referrals, 2 sold'),
  ).toBeOnTheScreen();
});

test("shows a top referrer's totals", async () => {
  await renderInsights();

  expect(await screen.findByText('3 referrals · 1 sale')).toBeOnTheScreen();
});

test('loads the figures of the chosen period', async () => {
  api.setResponse('GET /insights', ({ query }) => ({
    body: { ...INSIGHTS, rewardAmountPerSale: query.monthCount * 10_000 },
  }));
  const { user } = await renderScreen('Insights');

  await user.press(await screen.findByRole('tab', { name: '12 months' }));

  expect(await screen.findByText('₹1,200')).toBeOnTheScreen();
});

test('offers the payout export', async () => {
  await renderInsights();

  expect(
    await screen.findByRole('button', { name: 'Export payouts' }),
  ).toBeOnTheScreen();
});

test('leads a rep without figures to a referral request', async () => {
  const { getRoute } = await renderScreen('Insights');

  await pressButton('Request referral');

  expect(getRoute()).toMatchObject({
    name: 'Compose',
    params: { type: 'referral' },
  });
});
