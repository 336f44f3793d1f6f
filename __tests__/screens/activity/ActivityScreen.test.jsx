import { screen, waitFor } from '@testing-library/react-native';
import {
  api,
  buildRecord,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

const AWARD = buildRecord('ActivityOutput', {
  kind: 'award_earned',
  title: 'New award',
  isRead: false,
  url: 'saakh://awards',
});

const renderActivity = activities =>
  renderScreen('Activity', { tables: { '/activities': activities } });

test('shows the empty state without entries', async () => {
  await renderActivity([]);

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('keeps an entry highlighted after marking it as read', async () => {
  api.setResponse('POST /activities/{activity_id}/read', () => {
    api.tables['/activities'] = [{ ...AWARD, isRead: true, body: 'Refetched' }];
    return {};
  });
  await renderActivity([AWARD]);

  await screen.findByText('Refetched');

  expect(
    await screen.findByRole('button', { name: /^New award, unread/ }),
  ).toBeOnTheScreen();
});

test('marks entries as read up to the newest one shown', async () => {
  await renderActivity([AWARD, buildRecord('ActivityOutput')]);

  await waitFor(() =>
    expect(
      api.getRequests('POST /activities/{activity_id}/read'),
    ).toMatchObject([{ path: `/activities/${AWARD.id}/read` }]),
  );
});

test("opens an entry's screen when it is pressed", async () => {
  const { getRoute } = await renderActivity([AWARD]);

  await pressButton(/New award/);

  expect(getRoute().name).toBe('Awards');
});
