import { http } from '../api/client';

/** @import { BatchInput, BatchOutput, PageCooldownOutput, PageRequestOutput, RequestDetailOutput } from '../api/schema' */

/** @type {(batch: BatchInput) => Promise<BatchOutput>} */
export const createBatch = batch => http.post('/request-batches', batch);

/** @type {(batchId: string, options?: {timeout: number}) => Promise<BatchOutput>} */
export const getBatch = (batchId, options) =>
  http.get(`/request-batches/${batchId}`, options);

/** @type {() => Promise<PageCooldownOutput>} */
export const listCooldowns = () => http.get('/request-cooldowns');

/** @type {(cursor: string | null) => Promise<PageRequestOutput>} */
export const listRequests = cursor =>
  http.get('/requests', { params: { cursor } });

/** @type {(requestId: string) => Promise<RequestDetailOutput>} */
export const getRequest = requestId => http.get(`/requests/${requestId}`);

/** @type {(requestId: string, phone: string) => Promise<RequestDetailOutput>} */
export const retryRequest = (requestId, phone) =>
  http.post(`/requests/${requestId}/retry`, { phone });

/** @type {(requestId: string) => Promise<RequestDetailOutput>} */
export const sendReminder = requestId =>
  http.post(`/requests/${requestId}/reminder`);
