import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { anonymousApi, createReferral, createRep } from './api';

// The fake provider's behavior is set per UPI ID, so that parallel tests do not share it.
export const generateUpiId = () => `farhan.${randomUUID().slice(0, 6)}@okbank`;

export const setPayoutBehavior = (payout, behavior) =>
  anonymousApi.put('/dev/payout-behavior', {
    behavior,
    upiId: payout.payeeUpi,
  });

/** Creates a rep with a verified payout account, who owes Farhan Shaikh ₹500. */
export async function createDuePayout(referralOptions) {
  const rep = await createRep();
  await rep.api.put('/payout-account', { upiId: 'priya@okaxis' });
  const referral = await createReferral(rep, {
    referrerUpi: generateUpiId(),
    ...referralOptions,
  });
  return { rep, payout: referral.payouts[0] };
}

export async function waitForPayoutStatus(rep, payout, expected) {
  await expect
    .poll(async () => (await rep.api.get(`/payouts/${payout.id}`)).status)
    .toBe(expected);
}

export async function listTransfers(payout) {
  const transfers = await anonymousApi.get('/dev/transfers');
  return transfers.filter(({ payoutId }) => payoutId === payout.id);
}
