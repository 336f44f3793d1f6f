import { http } from '../api/client';

/** @import { FinancialYearOutput, ManualPaymentInput, PagePayoutOutput, PayoutDetailOutput, PayoutOutput, PayoutSummaryOutput } from '../api/schema' */

const BYTE_ORDER_MARK = '\ufeff';

/** @type {(status: 'owed' | 'paid', cursor: string | null) => Promise<PagePayoutOutput>} */
export const listPayouts = (status, cursor) =>
  http.get('/payouts', { params: { status, cursor } });

/** @type {(payoutId: string) => Promise<PayoutDetailOutput>} */
export const getPayout = payoutId => http.get(`/payouts/${payoutId}`);

/** @type {() => Promise<PayoutSummaryOutput>} */
export const getPayoutSummary = () => http.get('/payout-summary');

/**
 * A retry names the failed attempt that the rep saw, so a delayed duplicate starts nothing.
 *
 * @type {(payout: PayoutOutput) => Promise<PayoutDetailOutput>}
 */
export const startPayout = ({ id, status, attemptNumber }) =>
  http.post(
    `/payouts/${id}/pay`,
    status === 'failed' ? { failedAttemptNumber: attemptNumber } : undefined,
  );

/** @type {(payoutId: string, upiId: string) => Promise<PayoutDetailOutput>} */
export const updatePayeeUpi = (payoutId, upiId) =>
  http.put(`/payouts/${payoutId}/upi-id`, { upiId });

/** @type {(payoutId: string) => Promise<PayoutDetailOutput>} */
export const cancelPayout = payoutId =>
  http.put(`/payouts/${payoutId}/cancellation`);

/** @type {(payoutId: string) => Promise<PayoutDetailOutput>} */
export const restorePayout = payoutId =>
  http.delete(`/payouts/${payoutId}/cancellation`);

/** @type {(payoutId: string, payment: ManualPaymentInput) => Promise<PayoutDetailOutput>} */
export const recordManualPayment = (payoutId, payment) =>
  http.put(`/payouts/${payoutId}/manual-payment`, payment);

/** @type {(payoutId: string) => Promise<PayoutDetailOutput>} */
export const undoManualPayment = payoutId =>
  http.delete(`/payouts/${payoutId}/manual-payment`);

/** @returns {Promise<FinancialYearOutput[]>} */
export async function listFinancialYears() {
  return (await http.get('/financial-years')).items;
}

/** @returns {Promise<string>} The CSV of the financial year from April of `startYear`. */
export async function getPayoutsCsv(startYear) {
  const csv = await http.get(`/financial-years/${startYear}/payouts.csv`);
  // Decoding the response can drop the byte order mark, which Excel needs for Devanagari.
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
