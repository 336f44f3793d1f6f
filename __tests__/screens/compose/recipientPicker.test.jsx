import { screen, userEvent } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const ANITA = { name: 'Anita Kulkarni', phoneNumbers: ['098765 43210'] };
const VIKRAM = { name: 'Vikram Rao', phoneNumbers: ['81234 56789'] };
const SAVED_FARHAN = buildRecord('ContactOutput', {
  name: 'Farhan Shaikh',
  phone: '+919123456789',
});

const renderCompose = options =>
  renderScreen('Compose', { phoneContacts: [ANITA, VIKRAM], ...options });
const findRow = name => screen.findByRole('checkbox', { name });
const openTab = async name =>
  userEvent.press(await screen.findByRole('tab', { name }));

beforeEach(() => {
  api.tables['/contacts'] = [SAVED_FARHAN];
});

test('lists phone contacts once the rep allows access', async () => {
  await renderCompose({ contactsPermission: 'unasked' });

  await pressButton('Allow access');

  expect(await findRow(/Anita Kulkarni/)).toBeOnTheScreen();
});

test('shows a note and the saved contacts when the rep refuses access', async () => {
  await renderCompose({
    contactsPermission: 'unasked',
    contactsPermissionAfterRequest: 'denied',
  });

  await pressButton('Allow access');

  expect(await findRow(/Farhan Shaikh/)).toBeOnTheScreen();
  expect(
    screen.getByText('Access to phone contacts is off.'),
  ).toBeOnTheScreen();
});

test('opens the system settings when access is blocked', async () => {
  const { adapters } = await renderCompose({ contactsPermission: 'blocked' });
  const openSettings = jest.spyOn(adapters.linking, 'openSettings');
  await pressButton('Turn on');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('lists the allowed contacts and a link to Settings under limited access', async () => {
  await renderCompose({ contactsPermission: 'limited' });

  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('lists saved contacts while the address book is still being read', async () => {
  const { adapters } = await renderCompose({ contactsPermission: 'unasked' });
  adapters.contacts.readContacts = () => new Promise(() => {});
  await pressButton('Allow access');

  await openTab('Saved contacts');

  expect(await findRow(/Farhan Shaikh/)).toBeOnTheScreen();
});

test('reads the address book once across searches and tab changes', async () => {
  const { adapters } = await renderCompose({ contactsPermission: 'unasked' });
  const readContacts = jest.spyOn(adapters.contacts, 'readContacts');
  await pressButton('Allow access');
  await findRow(/Anita Kulkarni/);

  await fillField('Search name or number', 'vik');
  await openTab('Saved contacts');
  await openTab('Phone contacts');

  expect(readContacts).toHaveBeenCalledTimes(1);
});

test('keeps a selected person visible when the search hides their row', async () => {
  await renderCompose();
  await userEvent.press(await findRow(/Anita Kulkarni/));

  await fillField('Search name or number', 'nobody');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Remove Anita Kulkarni' }),
  ).toBeOnTheScreen();
});

test('labels a number only for the type that it was recently asked for', async () => {
  const endsAt = '2099-01-14T06:00:00Z';
  api.tables['/request-cooldowns'] = [
    { phone: '+919876543210', type: 'endorsement', endsAt },
    { phone: '+918123456789', type: 'referral', endsAt },
  ];

  await renderCompose();

  expect(await findRow(/You can ask again on 14 Jan/)).toHaveTextContent(
    /Anita Kulkarni/,
  );
});

test.each([
  ['online', true, 'Save and select'],
  ['offline', false, 'Add to this request'],
])(
  'selects a contact that is added while %s',
  async (_, isOnline, buttonLabel) => {
    await renderCompose({ isOnline });
    await pressButton('Add contact');
    await fillField('Name', 'Meera Iyer');
    await fillField('Mobile number', '+919988776655');

    await pressButton(buttonLabel);

    expect(await screen.findByLabelText('Remove Meera Iyer')).toBeOnTheScreen();
  },
);

test('selects every match of a search with one tap', async () => {
  const customers = Array.from({ length: 6 }, (_, index) => ({
    name: `Customer ${index}`,
    phoneNumbers: [`987650000${index}`],
  }));
  await renderCompose({ phoneContacts: [ANITA, ...customers] });
  await userEvent.press(await findRow(/Customer 0/));
  await fillField('Search name or number', 'cust');

  await pressButton('Select all 6');

  expect(screen.getByText('Send to 6 people')).toBeOnTheScreen();
});
