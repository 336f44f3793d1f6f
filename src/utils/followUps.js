import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { formatDate } from './dates';

const MORNING_HOUR = 10;
const EVENING_HOUR = 18;

/** @returns {{label: string, date: Date}[]} Soonest first, and at least an hour after `now`. */
export function listFollowUpPresets(now = new Date()) {
  const earliestDate = addHours(now, 1);
  const buildDate = (dayOffset, hour) =>
    setHours(startOfDay(addDays(now, dayOffset)), hour);

  return [
    { label: 'In an hour', date: earliestDate },
    { label: 'This evening', date: buildDate(0, EVENING_HOUR) },
    { label: 'Tomorrow', date: buildDate(1, MORNING_HOUR) },
    { label: 'In 3 days', date: buildDate(3, MORNING_HOUR) },
    { label: 'In a week', date: buildDate(7, MORNING_HOUR) },
    { label: 'In a month', date: buildDate(30, MORNING_HOUR) },
  ].filter(({ date }) => date >= earliestDate);
}

export function isFollowUpDue(followUpAt, now = new Date()) {
  return new Date(followUpAt) <= now;
}

/** "Follow up tomorrow", or "Follow up now" once it is due. */
export function describeFollowUp(followUpAt, now = new Date()) {
  if (isFollowUpDue(followUpAt, now)) {
    return 'Follow up now';
  }
  const dayOffset = differenceInCalendarDays(followUpAt, now);
  if (dayOffset > 1) {
    return `Follow up on ${formatDate(followUpAt, now)}`;
  }
  return dayOffset === 0 ? 'Follow up today' : 'Follow up tomorrow';
}
