import { http } from '../api/client';

/** @type {(monthCount: number) => Promise<import('../api/schema').InsightsOutput>} */
export const getInsights = monthCount =>
  http.get('/insights', { params: { monthCount } });
