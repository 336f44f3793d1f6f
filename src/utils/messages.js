import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDate } from './dates';

const STATUS_LABELS = {
  queued: 'Sending…',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Not sent',
};
const FAILURE_LABELS = {
  undelivered: 'Not delivered',
  unknown_result: 'May have arrived',
};
const RECENT_DAY_LABELS = ['Today', 'Yesterday'];

/** @param {import('../api/schema').MessageOutput} message An outgoing message. */
export function formatMessageStatus({ status, failureReason }) {
  return FAILURE_LABELS[failureReason] ?? STATUS_LABELS[status];
}

export function formatMessageDay(date, now = new Date()) {
  return (
    RECENT_DAY_LABELS[differenceInCalendarDays(now, date)] ??
    formatDate(date, now)
  );
}
