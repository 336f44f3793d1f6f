import { http } from '../api/client';

/** @import { PageActivityOutput, UnreadCountsOutput } from '../api/schema' */

/** @type {(cursor: ?string) => Promise<PageActivityOutput>} */
export const listActivities = cursor =>
  http.get('/activities', { params: { cursor } });

/** @type {(newestActivityId: string) => Promise<void>} */
export const markActivitiesRead = newestActivityId =>
  http.post(`/activities/${newestActivityId}/read`);

/** @type {() => Promise<UnreadCountsOutput>} */
export const getUnreadCounts = () => http.get('/unread-counts');
