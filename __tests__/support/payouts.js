import { api, buildRecord, renderScreen } from './renderScreen';

const DUE_PAYOUT = {
  kind: 'referral',
  amount: 50_000,
  status: 'due',
  payerName: 'Priya Deshmukh',
  payeeName: 'Farhan Shaikh',
  payeeUpi: 'farhan@okbank',
  leadName: 'Sana Nair',
};

export const FAILED_FIELDS = {
  status: 'failed',
  failureReason: 'declined',
  attemptNumber: 2,
};
export const PAID_FIELDS = {
  status: 'paid',
  method: 'provider',
  providerRef: '401234567890',
  paidAt: '2026-01-06T10:00:00Z',
};

export const buildPayout = fields =>
  buildRecord('PayoutOutput', { ...DUE_PAYOUT, ...fields });

/** Renders the detail of a due payout of ₹500, with `fields` overriding its own. */
export async function renderPayoutDetail(fields, options) {
  const payout = { attempts: [], ...buildPayout(fields) };
  api.tables[`/payouts/${payout.id}`] = payout;
  const result = await renderScreen('PayoutDetail', {
    params: { payoutId: payout.id },
    ...options,
  });
  return { ...result, payout };
}

/** Makes `route` store `payout` with `fields` applied, and respond with it. */
export function setPayoutUpdate(route, payout, fields) {
  const path = `/payouts/${payout.id}`;
  api.setResponse(route, () => {
    api.tables[path] = { attempts: [], ...payout, ...fields };
    return { body: api.tables[path] };
  });
}
