import { screen } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const LINK_ROUTE = 'PUT /payout-account';
const ACCOUNT = buildRecord('PayoutAccountOutput', {
  kind: 'upi',
  label: 'pr••••@okaxis',
  status: 'verified',
});

const renderAccount = account =>
  renderScreen('PayoutAccount', { tables: { '/payout-account': account } });

async function submitAccount() {
  api.setResponse(LINK_ROUTE, { body: ACCOUNT });
  await pressButton('Link account');
  await screen.findByText('Payout account linked');
  return api.getRequests(LINK_ROUTE)[0].body;
}

test('links a UPI ID', async () => {
  await renderAccount();
  await fillField('Your UPI ID', 'priya@okaxis');

  expect(await submitAccount()).toEqual({ upiId: 'priya@okaxis' });
});

test('links a bank account without the UPI ID typed before', async () => {
  const { user } = await renderAccount();
  await fillField('Your UPI ID', 'priya@');
  await user.press(screen.getByRole('tab', { name: 'Bank account' }));
  await fillField('Name on the account', 'Priya D');
  await fillField('Account number', '50100234567891');
  await fillField('IFSC', 'HDFC0001234');

  expect(await submitAccount()).toEqual({
    holderName: 'Priya D',
    accountNumber: '50100234567891',
    ifsc: 'HDFC0001234',
  });
});

test.each([
  ['verified', 'Verified'],
  ['pending', 'Being checked'],
  ['rejected', 'Not verified'],
])('labels a %s account', async (status, expected) => {
  await renderAccount({ ...ACCOUNT, status });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('returns to the linked account when a change is abandoned', async () => {
  await renderAccount(ACCOUNT);
  await pressButton('Change account');

  await pressButton('Keep current account');

  expect(await screen.findByText(ACCOUNT.label)).toBeOnTheScreen();
});

test('shows the form after the account is removed', async () => {
  await renderAccount(ACCOUNT);
  await pressButton('Remove account');

  await pressButton('Remove');

  expect(await screen.findByLabelText('Your UPI ID')).toBeOnTheScreen();
});

test('asks for no account without a payout provider', async () => {
  api.tables['/capabilities'].hasPayouts = false;
  await renderAccount();

  expect(await screen.findByText('No account needed')).toBeOnTheScreen();
});
