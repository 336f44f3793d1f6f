import { formatRupees, PAISE_PER_RUPEE } from './currency';

/** @import { Offer } from '../api/schema' */

const MAX_AMOUNT = 100_000 * PAISE_PER_RUPEE;

/**
 * Returns the amounts that the offer's mode applies, in paise.
 *
 * @param {Offer} offer
 */
export function getRewards({ mode, referralAmount, saleAmount }) {
  return {
    referralReward: mode === 'on_sale' ? 0 : referralAmount,
    saleReward: mode === 'on_referral' ? 0 : saleAmount,
  };
}

/** @param {Offer} offer */
export function describeOffer(offer) {
  const { referralReward, saleReward } = getRewards(offer);
  if (referralReward && saleReward) {
    return `${formatRupees(referralReward)} now + ${formatRupees(saleReward)} on sale`;
  }
  if (referralReward) {
    return `${formatRupees(referralReward)} per referral`;
  }
  return saleReward ? `${formatRupees(saleReward)} on sale` : 'No reward';
}

function findAmountError(amount, mode) {
  if (amount < 0 || amount > MAX_AMOUNT) {
    return `Enter an amount from ₹0 to ${formatRupees(MAX_AMOUNT)}.`;
  }
  if (amount % PAISE_PER_RUPEE !== 0) {
    return 'Enter whole rupees, without paise.';
  }
  if (amount === 0 && mode === 'hybrid') {
    return 'To pay for both the referral and the sale, enter more than ₹0.';
  }
}

/**
 * Applies the server's rules to the offer of a batch, which may wait in the outbox.
 *
 * @param {Offer} offer
 * @returns {{name: string, message: string}[]}
 */
export function findOfferErrors(offer) {
  return ['referralAmount', 'saleAmount']
    .map(name => ({ name, message: findAmountError(offer[name], offer.mode) }))
    .filter(({ message }) => message);
}
