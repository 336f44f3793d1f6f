import { QueryObserver } from '@tanstack/react-query';
import { invalidateEventQueries } from '../../src/api/eventQueries';
import { createQueryClient } from '../../src/api/queryClient';
import { QUERY_KEYS } from '../../src/api/queryKeys';

/** Handles `eventTypes` during a query's first fetch, and returns its total fetch count. */
async function countFetches(queryKey, eventTypes, fetchData = async () => []) {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(fetchData);
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
  }).subscribe(() => {});
  await Promise.all(
    eventTypes.map(type => invalidateEventQueries(queryClient, { type })),
  );
  unsubscribe();
  return queryFn.mock.calls.length;
}

test('a burst of events during a fetch causes exactly one more fetch', async () => {
  const eventTypes = Array(50).fill('sms.updated');

  expect(await countFetches(QUERY_KEYS.messages, eventTypes)).toBe(2);
});

test('a restarted stream refetches a query that no other event names', async () => {
  expect(await countFetches(QUERY_KEYS.templates, ['stream.started'])).toBe(2);
});

test('an unknown event type refetches nothing', async () => {
  expect(await countFetches(QUERY_KEYS.messages, ['unknown.type'])).toBe(1);
});

test('a fetch that fails after the event is not repeated', async () => {
  const failFetch = () => Promise.reject(new Error('timeout'));

  expect(
    await countFetches(QUERY_KEYS.messages, ['sms.updated'], failFetch),
  ).toBe(1);
});
