import { filterContacts } from '../../src/utils/contactSearch';

const ANITA = { name: 'Anita Kulkarni', phone: '+919876543210' };
const RAHUL = { name: 'राहुल शर्मा', phone: '+919123456789' };

test.each([
  [' KULKARNI ani ', [ANITA]],
  ['098765 43', [ANITA]],
  ['९८७६५', [ANITA]],
  ['राहुल', [RAHUL]],
  ['', [ANITA, RAHUL]],
  ['Vikram', []],
])('the search %j keeps its matches', (query, expected) => {
  expect(filterContacts([ANITA, RAHUL], query)).toEqual(expected);
});
