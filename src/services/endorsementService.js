import { http } from '../api/client';

/** @import { EndorsementOutput, PageEndorsementOutput, RatingSummary } from '../api/schema' */

/** @type {(cursor: string | null) => Promise<PageEndorsementOutput>} */
export const listEndorsements = cursor =>
  http.get('/endorsements', { params: { cursor } });

/** @type {() => Promise<RatingSummary>} */
export const getRatingSummary = () => http.get('/endorsements/summary');

/** @type {(endorsementId: string, visible: boolean) => Promise<EndorsementOutput>} */
export const updateEndorsementVisibility = (endorsementId, visible) =>
  http.put(`/endorsements/${endorsementId}/visibility`, { visible });
