import { formatRupees } from './currency';

/** @import { Offer } from '../api/schema' */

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
