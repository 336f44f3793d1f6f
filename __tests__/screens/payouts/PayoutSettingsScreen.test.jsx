import { screen } from '@testing-library/react-native';
import {
  api,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

test('saves typed rupee amounts as paise', async () => {
  const { user } = await renderScreen('PayoutSettings');
  await user.press(await screen.findByRole('radio', { name: /Both/ }));
  await fillField('Amount for a referral', '500');
  await fillField('Amount for a sale', 'Rs. 2,000/-');

  await pressButton('Save offer');

  await screen.findByText('Offer saved for future requests');
  expect(api.tables['/payout-settings']).toEqual({
    mode: 'hybrid',
    referralAmount: 50_000,
    saleAmount: 200_000,
  });
});

test('refuses text that is not an amount', async () => {
  await renderScreen('PayoutSettings');
  await fillField('Amount for a referral', 'five hundred');

  await pressButton('Save offer');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an amount in rupees/,
  );
});
