import { formatNumber, normalizeTypedText } from './text';

export const PAISE_PER_RUPEE = 100;
const CURRENCY_MARKS = /^(₹|rs\.?|inr)|(\/-|rs\.?|rupees)$/gi;
// The last group has three digits, so a decimal comma ("499,50") is not read as grouping.
const AMOUNT_PATTERN = /^-?(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d{1,2})?$/;

/** @param {number} amount In paise. */
export function formatRupees(amount, symbol = '₹') {
  return symbol + formatNumber(Math.round(amount / PAISE_PER_RUPEE));
}

/**
 * Reads an amount as people type it, such as "Rs. 2,000/-". The server checks its range.
 *
 * @returns {number | null} Paise, or null if `text` is not an amount.
 */
export function parseRupees(text) {
  const number = normalizeTypedText(text)
    .replace(/\s/g, '')
    .replace(CURRENCY_MARKS, '');
  if (!AMOUNT_PATTERN.test(number)) {
    return null;
  }
  return Math.round(Number(number.replace(/,/g, '')) * PAISE_PER_RUPEE);
}
