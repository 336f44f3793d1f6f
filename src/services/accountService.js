import { http } from '../api/client';

/** @import { DeletionSummaryOutput, NotificationSettings } from '../api/schema' */

/** @type {() => Promise<NotificationSettings>} */
export const getNotificationSettings = () =>
  http.get('/account/notification-settings');

/** @type {(settings: NotificationSettings) => Promise<NotificationSettings>} */
export const updateNotificationSettings = settings =>
  http.put('/account/notification-settings', settings);

/** @type {() => Promise<DeletionSummaryOutput>} */
export const getDeletionSummary = () => http.get('/account/deletion-summary');

/** @type {() => Promise<void>} */
export const deleteAccount = () => http.delete('/account');
