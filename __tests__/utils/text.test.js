import { countCharacters, normalizeTypedText } from '../../src/utils/text';

test('counts CRLF and an emoji as one character each', () => {
  expect(countCharacters(`${'a'.repeat(498)}\r\n😀`)).toBe(500);
});

test.each(['०१२३४५६७८९', '০১২৩৪৫৬৭৮৯', '૦૧૨૩૪૫૬૭૮૯', '０１２３４５６７８９'])(
  'converts the digits %s to ASCII',
  digits => {
    expect(normalizeTypedText(digits)).toBe('0123456789');
  },
);
