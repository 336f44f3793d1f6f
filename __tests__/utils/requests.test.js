import { summarizeResults } from '../../src/utils/requests';

test.each([
  [['sent', 'opened'], '2 sent'],
  [['skipped', 'failed', 'sent'], '1 sent, 1 failed, 1 skipped'],
  [['queued', 'sent'], '1 sent, 1 sending'],
  [['skipped'], '1 skipped'],
])('summarizes %j as %j', (statuses, expected) => {
  expect(summarizeResults(statuses.map(status => ({ status })))).toBe(expected);
});
