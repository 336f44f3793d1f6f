import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const CONTACTS = ['Anita', 'Dev', 'Farhan', 'Vikram'].map((name, index) =>
  buildRecord('ContactOutput', {
    name,
    phone: `+91987654321${index}`,
    createdAt: '2025-01-02T00:00:00Z',
  }),
);

const renderForm = tables =>
  renderScreen('AddReferral', { tables: { '/contacts': CONTACTS, ...tables } });

async function submitForm() {
  await pressButton(/Farhan/);
  await fillField("Lead's name", 'Rohan Mehta');
  await fillField("Lead's mobile number", '98111 22233');
  await pressButton('Save referral');
}

test('credits the chosen contact', async () => {
  await renderForm();

  await submitForm();

  await screen.findByText('Referral added');
  expect(api.getRequests('POST /referrals')[0].body).toMatchObject({
    referrerContactId: CONTACTS[2].id,
    leadName: 'Rohan Mehta',
  });
});

test('opens the referral after saving it', async () => {
  const { getRoute } = await renderForm();

  await submitForm();

  await waitFor(() => expect(getRoute().name).toBe('ReferralDetail'));
});

test('requires a referrer', async () => {
  await renderForm();

  await pressButton('Save referral');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose who referred this lead.',
  );
});

test('search reaches a contact beyond the first three', async () => {
  await renderForm();

  await fillField('Search saved contacts', 'vik');

  expect(screen.getByText('Vikram')).toBeOnTheScreen();
});

test('shows the offer that will apply', async () => {
  const offer = { mode: 'on_sale', referralAmount: 0, saleAmount: 200_000 };

  await renderForm({ '/payout-settings': offer });

  expect(await screen.findByText('₹2,000 on sale')).toBeOnTheScreen();
});

test("shows the server's field error and keeps the input", async () => {
  api.setError('POST /referrals', 422, {
    fieldErrors: { leadPhone: 'Enter one full phone number.' },
  });
  await renderForm();

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter one full phone number.',
  );
  expect(screen.getByLabelText("Lead's name")).toHaveDisplayValue(
    'Rohan Mehta',
  );
});
