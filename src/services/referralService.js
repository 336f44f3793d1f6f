import { http } from '../api/client';

/** @import { ManualReferralInput, PageFollowUpOutput, PageReferralSummaryOutput, ReferralDetailOutput, ReferralStatus } from '../api/schema' */

/** @type {(params: {status?: ReferralStatus | 'open', q?: string, cursor?: string}) => Promise<PageReferralSummaryOutput>} */
export const listReferrals = params => http.get('/referrals', { params });

/** @type {(referralId: string) => Promise<ReferralDetailOutput>} */
export const getReferral = referralId => http.get(`/referrals/${referralId}`);

/** @type {(referral: ManualReferralInput) => Promise<ReferralDetailOutput>} */
export const addReferral = referral => http.post('/referrals', referral);

/** @type {(referralId: string, status: ReferralStatus) => Promise<ReferralDetailOutput>} */
export const updateReferralStatus = (referralId, status) =>
  http.put(`/referrals/${referralId}/status`, { status });

/** @type {(referralId: string, repNote: string) => Promise<ReferralDetailOutput>} */
export const updateRepNote = (referralId, repNote) =>
  http.put(`/referrals/${referralId}/rep-note`, { repNote });

/** @type {(referralId: string, followUpAt: Date | null) => Promise<ReferralDetailOutput>} */
export const updateFollowUp = (referralId, followUpAt) =>
  http.put(`/referrals/${referralId}/follow-up`, { followUpAt });

/** @type {(limit: number) => Promise<PageFollowUpOutput>} */
export const listUpcomingFollowUps = limit =>
  http.get('/follow-ups', { params: { limit } });

/** @type {(referralId: string) => Promise<void>} */
export const revokeReferrerPage = referralId =>
  http.delete(`/referrals/${referralId}/referrer-page`);
