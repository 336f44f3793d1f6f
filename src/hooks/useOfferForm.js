import { formatRupees, parseRupees } from '../utils/currency';
import { getRewards } from '../utils/offers';
import { useApiForm } from './useApiForm';

const NO_REWARD = { mode: 'on_referral', referralAmount: 0, saleAmount: 0 };

const formatAmountInput = amount => (amount ? formatRupees(amount, '') : '');

/** Converts the form's values to an Offer. An empty or hidden amount is 0. */
function parseOffer({ mode, referralAmount, saleAmount }) {
  const { referralReward, saleReward } = getRewards({
    mode,
    referralAmount: parseRupees(referralAmount) ?? 0,
    saleAmount: parseRupees(saleAmount) ?? 0,
  });
  return { mode, referralAmount: referralReward, saleAmount: saleReward };
}

/** The form behind OfferFields. `onSubmit` receives an Offer. */
export function useOfferForm({ offer = NO_REWARD, onSubmit }) {
  return useApiForm({
    values: {
      mode: offer.mode,
      referralAmount: formatAmountInput(offer.referralAmount),
      saleAmount: formatAmountInput(offer.saleAmount),
    },
    onSubmit: values => onSubmit(parseOffer(values)),
  });
}
