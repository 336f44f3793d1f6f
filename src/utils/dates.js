import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "6 Jan", or "28 Dec 2026" in another year. */
export function formatDate(date, now = new Date()) {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "7:14 pm" */
export function formatTime(date) {
  return format(date, 'h:mm aaa');
}

/** "3 Jan, 7:14 pm" */
export function formatDateTime(date, now = new Date()) {
  return `${formatDate(date, now)}, ${formatTime(date)}`;
}

/** "12 min ago" within a day, and the date after that. */
export function formatRelativeTime(date, now = new Date()) {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  if (minuteCount < 24 * 60) {
    return `${Math.floor(minuteCount / 60)} hr ago`;
  }
  return formatDate(date, now);
}
