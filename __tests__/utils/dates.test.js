import { formatRelativeTime } from '../../src/utils/dates';

const NOW = new Date('2027-01-09T10:00');

test.each([
  ['2027-01-09T10:02', 'Just now'],
  ['2027-01-09T09:48', '12 min ago'],
  ['2027-01-09T07:00', '3 hr ago'],
  ['2027-01-06T10:00', '6 Jan'],
  ['2026-12-28T10:00', '28 Dec 2026'],
])('formats %s as %j', (date, expected) => {
  expect(formatRelativeTime(date, NOW)).toBe(expected);
});
