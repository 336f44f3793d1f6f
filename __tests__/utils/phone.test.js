import fc from 'fast-check';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { findSmsFailureReason, normalizePhone } from '../../src/utils/phone';

test.each([
  '98765 43210',
  '+ 91 98 76 54 32 10',
  '098765 43210',
  '91-98765-43210',
  '0091 98765 43210',
  '+91 (0) 98765 43210',
  '(+91) 98765-43210',
  '987.654.3210',
  '98765\u201343210',
  'Mob: 98765 43210',
  '९८७६५ ४३२१०',
  '૯૮૭૬૫૪૩૨૧૦',
  '৯৮৭৬৫৪৩২১০',
  '\u202a+91 98765 43210\u202c',
  '+91 \u200e98765 43210',
  '98765\u200c43210',
  '+91\u00a098765\u202f43210',
])('reads %j as an Indian mobile', text => {
  expect(normalizePhone(text)).toBe('+919876543210');
});

test.each([
  ['9123456789', '+919123456789'],
  ['919123456789', '+919123456789'],
  ['020 2345 6789 ext. 12', '+912023456789'],
  ['00971501234567', '+971501234567'],
  ['+44 (0)7400 123456', '+447400123456'],
])('reads %j as %s', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each([
  '2345 6789',
  '112',
  '**21*9876543210#',
  'VM-ABCXYZ',
  '98765 4321',
  '+91 98123456789',
  '0000000000',
  '9.19877E+11',
  '9876543210, 8123456789',
  '+9876543210',
])('refuses %j', text => {
  expect(normalizePhone(text)).toBeNull();
});

test.each([
  ['+919876543210', null],
  ['+12015550123', null],
  ['+918023456789', 'not_mobile'],
  ['+9118001234567', 'not_mobile'],
  ['+911600123456', 'not_mobile'],
  ['98765 4321', 'invalid_number'],
])('the failure reason of %j is %j', (phone, expected) => {
  expect(findSmsFailureReason(phone)).toBe(expected);
});

test('the shortcut for Indian numbers agrees with the full parser', () => {
  const prefixes = fc.constantFrom('', '0', '91', '+91 ');
  const nationalNumbers = fc.integer({ min: 1e9, max: 1e10 - 1 });
  fc.assert(
    fc.property(prefixes, nationalNumbers, (prefix, nationalNumber) => {
      const parsed = parsePhoneNumberFromString(prefix + nationalNumber, 'IN');
      fc.pre(parsed.isValid());
      expect(normalizePhone(prefix + nationalNumber)).toBe(parsed.number);
    }),
  );
});
