import { countSmsSegments } from '../../src/utils/smsSegments';

test.each([
  [160, 'a', 1],
  [161, 'a', 2],
  [306, 'a', 2],
  [307, 'a', 3],
  [80, '€', 1],
  [81, '€', 2],
  [70, '₹', 1],
  [71, '₹', 2],
  [71, '`', 2],
  [480, 'क', 8],
  [36, '🙏', 2],
])('%i times %s takes %i segments', (count, character, expected) => {
  expect(countSmsSegments(character.repeat(count))).toBe(expected);
});
