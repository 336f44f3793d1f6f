import { screen } from '@testing-library/react-native';
import {
  buildRecord,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

test.each([
  ['Edit profile', 'EditProfile'],
  ['Endorsements', 'Endorsements'],
  ['Requests', 'Requests'],
  ['Payouts', 'Payouts'],
  ['Insights', 'Insights'],
  ['Payout settings', 'PayoutSettings'],
  ['Awards', 'Awards'],
  ['Contacts', 'Contacts'],
  ['Templates', 'Templates'],
  ['Company', 'Company'],
  ['Settings', 'Settings'],
])('%s opens its screen', async (label, expectedRoute) => {
  const { getRoute } = await renderScreen('Me');

  await pressButton(label);

  expect(getRoute().name).toBe(expectedRoute);
});

test('shows how many payouts are due', async () => {
  const home = buildRecord('HomeOutput', { duePayoutCount: 3 });

  await renderScreen('Me', { tables: { '/home': home } });

  expect(await screen.findByText('3 due')).toBeOnTheScreen();
});

test('shows the status of the company link', async () => {
  const link = buildRecord('CompanyLinkOutput', { status: 'connected' });

  await renderScreen('Me', { tables: { '/company-link': link } });

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});
