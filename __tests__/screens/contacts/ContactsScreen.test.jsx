import { act, screen } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const ANITA = buildRecord('ContactOutput', {
  name: 'Anita Kulkarni',
  phone: '+919876543210',
});
const FARHAN = buildRecord('ContactOutput', {
  name: 'Farhan Shaikh',
  phone: '+919123456789',
});

const renderContacts = (contacts, options) =>
  renderScreen('Contacts', { tables: { '/contacts': contacts }, ...options });

test('lists a nameless contact by its number', async () => {
  await renderContacts([{ ...ANITA, name: '' }]);

  expect(await screen.findByText('+91 98765 43210')).toBeOnTheScreen();
});

test('shows the empty state without contacts', async () => {
  await renderContacts([]);

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('keeps only the contacts that match the search', async () => {
  await renderContacts([ANITA, FARHAN]);

  await fillField('Search name or number', 'far');

  expect(screen.getByText('Farhan Shaikh')).toBeOnTheScreen();
  expect(screen.queryByText('Anita Kulkarni')).not.toBeOnTheScreen();
});

test('loads the list on Try again after a failure', async () => {
  api.setError('GET /contacts', 503);
  await renderContacts([]);
  await screen.findByText("This didn't load");
  api.setResponse('GET /contacts', {
    body: { items: [ANITA], nextCursor: null },
  });

  await pressButton('Try again');

  expect(await screen.findByText('Anita Kulkarni')).toBeOnTheScreen();
});

test('loads the list when the connection returns', async () => {
  const { adapters } = await renderContacts([ANITA], { isOnline: false });

  act(() => adapters.network.setOnline(true));

  expect(await screen.findByText('Anita Kulkarni')).toBeOnTheScreen();
});

test('shows a new contact in the list after saving it', async () => {
  await renderContacts([]);
  await pressButton('Add contact');
  await fillField('Name', 'Vikram Rao');
  await fillField('Mobile number', '98765 43210');

  await pressButton('Save contact');

  expect(await screen.findByText('Vikram Rao')).toBeOnTheScreen();
});

test("shows the server's field error and keeps the input", async () => {
  api.setError('POST /contacts', 422, {
    fieldErrors: { phone: 'Enter one full phone number.' },
  });
  await renderScreen('ContactForm');
  await fillField('Mobile number', '98765');

  await pressButton('Save contact');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter one full phone number.',
  );
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('98765');
});

test('asks before leaving an edited form', async () => {
  await renderScreen('ContactForm');
  await fillField('Name', 'Vikram');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('removes a contact after the deletion is confirmed', async () => {
  await renderContacts([ANITA]);
  await pressButton(/Anita Kulkarni/);
  await pressButton('Delete contact');

  await pressButton('Delete');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});
