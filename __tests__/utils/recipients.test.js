import {
  buildPhoneRecipients,
  describeRecipients,
  getDisplayName,
} from '../../src/utils/recipients';

const listRows = phoneContacts =>
  buildPhoneRecipients(phoneContacts).map(recipient => [
    getDisplayName(recipient),
    recipient.phone,
  ]);

test('lists a number saved in several records once, under its first name', () => {
  expect(
    listRows([
      { name: '', phoneNumbers: ['098765 43210'] },
      { name: 'Anita', phoneNumbers: ['+919876543210'] },
      { name: 'Anita office', phoneNumbers: ['98765-43210'] },
    ]),
  ).toEqual([['Anita', '+919876543210']]);
});

test('lists each number of a contact, an invalid one as it was saved', () => {
  expect(
    listRows([{ name: 'Amol', phoneNumbers: ['9876543210', '98765 432101'] }]),
  ).toEqual([
    ['Amol', '+919876543210'],
    ['Amol', '98765 432101'],
  ]);
});

test('sorts by name ignoring case, with a nameless contact last under its number', () => {
  const rows = listRows([
    { name: '', phoneNumbers: ['9876543210'] },
    { name: 'Vikram', phoneNumbers: ['9876543211'] },
    { name: 'anita', phoneNumbers: ['9876543212'] },
  ]);

  expect(rows.map(([name]) => name)).toEqual([
    'anita',
    'Vikram',
    '+91 98765 43210',
  ]);
});

test.each([
  [['Anita K'], 'Anita'],
  [['Anita K', 'Farhan S'], 'Anita and Farhan'],
  [['Anita K', 'Farhan S', 'Dev J'], 'Anita, Farhan and 1 other'],
])('describes %j as %j', (names, expected) => {
  expect(describeRecipients(names.map(name => ({ name })))).toBe(expected);
});
