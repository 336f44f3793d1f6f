import { QUERY_KEYS } from './queryKeys';

const { home, insights, payouts, referrals, requests } = QUERY_KEYS;
const ACTIVITY_KEYS = [QUERY_KEYS.activity, QUERY_KEYS.unreadCounts];
const THREAD_KEYS = [QUERY_KEYS.messages, QUERY_KEYS.conversations];
const INBOX_KEYS = [...THREAD_KEYS, QUERY_KEYS.unreadCounts, home];
const SUBMISSION_KEYS = [...ACTIVITY_KEYS, requests, home, insights];

const QUERY_KEYS_BY_EVENT_TYPE = {
  'award.granted': [...ACTIVITY_KEYS, QUERY_KEYS.awards],
  'company_link.updated': [
    ...ACTIVITY_KEYS,
    QUERY_KEYS.company,
    QUERY_KEYS.profile,
  ],
  'conversation.updated': [...INBOX_KEYS, referrals],
  'endorsement.created': [
    ...SUBMISSION_KEYS,
    QUERY_KEYS.endorsements,
    QUERY_KEYS.awards,
  ],
  'message.received': INBOX_KEYS,
  'payout.updated': [
    ...ACTIVITY_KEYS,
    payouts,
    QUERY_KEYS.payoutAccount,
    referrals,
    home,
    insights,
  ],
  'referral.created': [
    ...SUBMISSION_KEYS,
    referrals,
    payouts,
    QUERY_KEYS.awards,
  ],
  'request.opened': [requests, insights],
  // The refetch gets a 401, which signs the rep out.
  'session.revoked': [QUERY_KEYS.profile],
  'sms.updated': [...THREAD_KEYS, requests],
  'stream.started': Object.values(QUERY_KEYS),
};

const JOIN_RUNNING_FETCH = { cancelRefetch: false };

/**
 * A running fetch may predate the event, and cancelling it would let a burst of events starve
 * a slow connection. It therefore finishes first, and the whole burst shares one more fetch.
 */
async function invalidateAfterRunningFetch(queryClient, queryKey) {
  const eventTime = Date.now();
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    JOIN_RUNNING_FETCH,
  );
  // Repeating a fetch that has just timed out would hold back its error state.
  const hasNoNewError = query => query.state.errorUpdatedAt < eventTime;
  await queryClient.invalidateQueries(
    { queryKey, predicate: hasNoNewError },
    JOIN_RUNNING_FETCH,
  );
}

/** @param {import('./eventSocket').ServerEvent} event */
export function invalidateEventQueries(queryClient, event) {
  const queryKeys = QUERY_KEYS_BY_EVENT_TYPE[event.type] ?? [];
  return Promise.all(
    queryKeys.map(queryKey =>
      invalidateAfterRunningFetch(queryClient, queryKey),
    ),
  );
}
