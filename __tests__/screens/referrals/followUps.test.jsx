import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { api, pressButton, renderScreen } from '../../support/renderScreen';
import { REFERRAL, renderReferral } from './renderReferral';

const TOMORROW = addDays(new Date(), 1).toISOString();
const YESTERDAY = addDays(new Date(), -1).toISOString();
const FOLLOW_UP = {
  referralId: REFERRAL.id,
  leadName: 'Sana Nair',
  referrerName: 'Farhan Shaikh',
  followUpAt: TOMORROW,
};

const waitForScheduledCount = ({ notifications }, expectedCount) =>
  waitFor(() =>
    expect(notifications.scheduledNotifications).toHaveLength(expectedCount),
  );

test('a preset sets the follow-up', async () => {
  await renderReferral();
  await pressButton(/Set a follow-up/);

  await pressButton(/Tomorrow/);

  expect(await screen.findByText('Follow up tomorrow')).toBeOnTheScreen();
});

test('says that no reminder will come while notifications are off', async () => {
  await renderReferral({}, { areNotificationsAllowed: false });
  await pressButton(/Set a follow-up/);

  await pressButton(/Tomorrow/);

  expect(await screen.findByText(/Turn on notifications/)).toBeOnTheScreen();
});

test('Done clears a due follow-up', async () => {
  await renderReferral({ followUpAt: YESTERDAY });

  await pressButton('Follow-up done');

  expect(await screen.findByText('Set a follow-up')).toBeOnTheScreen();
});

test("schedules a notification for each of the server's follow-ups at start", async () => {
  const { adapters } = await renderScreen('Home', {
    tables: { '/follow-ups': [FOLLOW_UP] },
  });

  await waitForScheduledCount(adapters, 1);

  expect(adapters.notifications.scheduledNotifications[0]).toMatchObject({
    title: 'Follow up with Sana Nair',
    date: new Date(TOMORROW),
    data: { url: `saakh://referrals/${REFERRAL.id}` },
  });
});

test('cancels the notification when its referral closes', async () => {
  const { adapters } = await renderReferral(
    { followUpAt: TOMORROW },
    { tables: { '/follow-ups': [FOLLOW_UP] } },
  );
  await waitForScheduledCount(adapters, 1);
  api.tables['/follow-ups'] = [];

  await pressButton('Mark lost');

  await waitForScheduledCount(adapters, 0);
});
