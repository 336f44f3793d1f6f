import fc from 'fast-check';
import { formatRupees, parseRupees } from '../../src/utils/currency';

const rupeeCounts = fc.integer({ min: 0, max: 1_000_000_000 });

test.each([
  '2000',
  '2,000',
  '₹ 2000',
  'Rs. 2000/-',
  '२०००',
  '2000.00',
  '\u202a2 000 rs',
])('reads %j as ₹2,000', text => {
  expect(parseRupees(text)).toBe(200_000);
});

test.each([
  ['499.50', 49_950],
  ['-5', -500],
  ['100001', 10_000_100],
])(
  'reads %j exactly, for the server to refuse with its reason',
  (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  },
);

test.each(['', 'free', '499,50', '2.000', '1e3', '500-600'])(
  'does not guess an amount for %j',
  text => {
    expect(parseRupees(text)).toBeNull();
  },
);

test('groups digits as the en-IN locale does', () => {
  fc.assert(
    fc.property(rupeeCounts, rupeeCount => {
      expect(formatRupees(rupeeCount * 100)).toBe(
        `₹${rupeeCount.toLocaleString('en-IN')}`,
      );
    }),
  );
});

test('reads back every amount that it formats', () => {
  fc.assert(
    fc.property(rupeeCounts, rupeeCount => {
      expect(parseRupees(formatRupees(rupeeCount * 100))).toBe(
        rupeeCount * 100,
      );
    }),
  );
});
