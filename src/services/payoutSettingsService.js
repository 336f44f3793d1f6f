import { http } from '../api/client';

/** @import { Offer } from '../api/schema' */

/** @type {() => Promise<Offer>} */
export const getPayoutSettings = () => http.get('/payout-settings');

/** @type {(offer: Offer) => Promise<Offer>} */
export const updatePayoutSettings = offer =>
  http.put('/payout-settings', offer);
