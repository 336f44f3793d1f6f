import fc from 'fast-check';
import {
  fillPlaceholders,
  findBodyError,
  insertPlaceholder,
  splitAtPlaceholders,
} from '../../src/utils/placeholders';

test.each([
  ['Hi {first_name}, {link}', 'Dr. Vikram Rao', 'Hi Vikram, URL'],
  ['Hi {first_name}, {link}', '{link}', 'Hi {link}, URL'],
  ['Hi {first_name},', 'A$&', 'Hi A$&,'],
  ['Hi {first_name},', '', 'Hi,'],
  ['Thank you, {first_name}!', '', 'Thank you!'],
  ['{first_name}, could you help?', '', 'Could you help?'],
  ['{link}thanks {name}', '', 'URL thanks {name}'],
])('fills %j for the name %j as %j', (body, name, expected) => {
  expect(fillPlaceholders(body, name, 'URL')).toBe(expected);
});

test.each([
  ['Hi, there', 2, 2, 'Hi {link}, there'],
  ['Hi there', 3, 3, 'Hi {link} there'],
  ['Hi there', 3, 8, 'Hi {link}'],
  ['', 0, 0, '{link}'],
])('inserts into %j from index %i to %i', (body, start, end, expected) => {
  expect(insertPlaceholder(body, '{link}', { start, end })).toBe(expected);
});

test.each([
  [474, undefined],
  [475, 'Use at most 480 characters. This has 481.'],
])('counts each of %i emoji as one character', (emojiCount, expected) => {
  expect(findBodyError(`{link}${'🙏'.repeat(emojiCount)}`)).toBe(expected);
});

test('splitting at placeholders loses no text', () => {
  const fragments = fc.array(
    fc.oneof(fc.string(), fc.constantFrom('{link}', '{first_name}')),
  );
  fc.assert(
    fc.property(fragments, parts => {
      const body = parts.join('');
      expect(
        splitAtPlaceholders(body)
          .map(({ text }) => text)
          .join(''),
      ).toBe(body);
    }),
  );
});
