import { http } from '../api/client';

/** @import { PayoutAccountInput, PayoutAccountOutput } from '../api/schema' */

/** @type {() => Promise<PayoutAccountOutput | null>} */
export const getPayoutAccount = () => http.get('/payout-account');

/** @type {(account: PayoutAccountInput) => Promise<PayoutAccountOutput>} */
export const linkPayoutAccount = account =>
  http.put('/payout-account', account);

/** @type {() => Promise<void>} */
export const deletePayoutAccount = () => http.delete('/payout-account');
