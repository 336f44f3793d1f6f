import { screen } from '@testing-library/react-native';
import { buildPayout } from '../../support/payouts';
import {
  buildRecord,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

function renderReferral(fields) {
  const referral = buildRecord('ReferralDetailOutput', {
    leadName: 'Sana Nair',
    referrerName: 'Farhan Shaikh',
    offerSnapshot: {
      mode: 'hybrid',
      referralAmount: 50_000,
      saleAmount: 200_000,
    },
    payouts: [buildPayout()],
    ...fields,
  });
  return renderScreen('ReferralDetail', {
    params: { referralId: referral.id },
    tables: { [`/referrals/${referral.id}`]: referral },
  });
}

test.each([
  ['contacted', 'Due once you mark this sold'],
  ['lost', 'Not due, as there was no sale'],
])('describes the sale reward of a %s referral', async (status, expected) => {
  await renderReferral({ status });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows no section for an offer without a reward', async () => {
  await renderReferral({ offerSnapshot: buildRecord('Offer'), payouts: [] });

  await screen.findByText('Sana Nair');
  expect(screen.queryByText('Payouts to Farhan')).not.toBeOnTheScreen();
});

test("opens a payout's detail from its row", async () => {
  const { getRoute } = await renderReferral();

  await pressButton(/₹500 for the referral/);

  expect(getRoute().name).toBe('PayoutDetail');
});
