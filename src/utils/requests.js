import { formatDate } from './dates';

export const REQUEST_TYPE_LABELS = {
  endorsement: 'Endorsement',
  referral: 'Referral',
};

export const REQUEST_TYPE_OPTIONS = Object.entries(REQUEST_TYPE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

/** Badge props by the status of a request or of a batch's recipient. */
export const REQUEST_STATUS_BADGES = {
  queued: { label: 'Sending', tint: 'amber' },
  sent: { label: 'Sent', tint: 'teal' },
  shared: { label: 'Shared', tint: 'violet' },
  opened: { label: 'Opened', tint: 'blue' },
  completed: { label: 'Completed', tint: 'green' },
  expired: { label: 'Expired', tint: 'gray' },
  failed: { label: 'Failed', tint: 'red' },
  skipped: { label: 'Skipped', tint: 'gray' },
};

const REASON_MESSAGES = {
  invalid_number: "This number isn't valid",
  not_mobile: "This number can't receive texts",
  region_not_allowed: "Saakh can't text this country",
  opted_out: 'They replied STOP to texts from Saakh',
  daily_limit: 'You reached your daily limit for texts',
  rejected: 'The mobile network refused the text',
  undelivered: "The text didn't reach their phone",
  unknown_result: 'Not confirmed, but it may have arrived',
  duplicate: 'This number was on the list twice',
};

/** Reads the `type` of a route, which a deep link can omit or misspell. */
export function parseRequestType(type) {
  return type === 'referral' ? 'referral' : 'endorsement';
}

export function isQueued({ status }) {
  return status === 'queued';
}

/** Says why a recipient failed or was skipped, or returns undefined without a `reason`. */
export function describeReason({ reason, cooldownEndsAt }) {
  return reason === 'recently_asked'
    ? `You can ask again on ${formatDate(cooldownEndsAt)}`
    : REASON_MESSAGES[reason];
}

/** "41 sent, 6 failed, 3 skipped" */
export function summarizeResults(recipients) {
  const countStatus = status =>
    recipients.filter(recipient => recipient.status === status).length;
  const sending = countStatus('queued');
  const failed = countStatus('failed');
  const skipped = countStatus('skipped');
  const sent = recipients.length - sending - failed - skipped;
  return Object.entries({ sent, sending, failed, skipped })
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count} ${label}`)
    .join(', ');
}
