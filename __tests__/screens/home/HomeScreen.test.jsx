import { screen } from '@testing-library/react-native';
import {
  buildRecord,
  pressButton,
  PROFILE,
  renderScreen,
} from '../../support/renderScreen';

const COMPLETE_SETUP = buildRecord('SetupProgressOutput', {
  hasEndorsementRequest: true,
  hasReferralRequest: true,
});

const buildTask = fields =>
  buildRecord('PendingTaskOutput', {
    leadName: 'Dr. Meera Iyer',
    referrerName: 'Vikram Rao',
    ...fields,
  });

const renderHome = (summary, tables) =>
  renderScreen('Home', {
    tables: { '/home': buildRecord('HomeOutput', summary), ...tables },
  });

test('invites a rep without endorsements to send a request', async () => {
  await renderHome();

  expect(
    await screen.findByText('No endorsements yet. Send your first request.'),
  ).toBeOnTheScreen();
});

test('shows a whole average rating with one decimal', async () => {
  await renderHome({ endorsementCount: 2, averageRating: 5 });

  expect(await screen.findByText('5.0')).toBeOnTheScreen();
});

test('names the connected company after the job title', async () => {
  await renderHome({}, { '/profile': { ...PROFILE, companyName: 'Suryoday' } });

  expect(
    await screen.findByText('Solar consultant · Suryoday'),
  ).toBeOnTheScreen();
});

test.each([
  ['Endorsements: 42', { name: 'Endorsements' }],
  ['Open referrals: 7', { name: 'Referrals', params: { status: 'open' } }],
  ['Payouts due: 3', { name: 'Payouts' }],
  ['Request endorsement', { name: 'Compose', params: { type: 'endorsement' } }],
  ['Request referral', { name: 'Compose', params: { type: 'referral' } }],
  ['Share profile', { name: 'ShareProfile' }],
  ['Activity', { name: 'Activity' }],
])('"%s" opens %j', async (buttonName, expectedRoute) => {
  const { getRoute } = await renderHome({
    endorsementCount: 42,
    openReferralCount: 7,
    duePayoutCount: 3,
  });

  await pressButton(buttonName);

  expect(getRoute()).toMatchObject(expectedRoute);
});

test.each([
  ['unread_reply', /Reply to Meera/, 'Conversation'],
  ['due_follow_up', /Follow up with Meera/, 'ReferralDetail'],
  ['new_lead', /Say hello to Meera/, 'ReferralDetail'],
])('a task of kind %s reads %s and opens %s', async (kind, title, name) => {
  const task = buildTask({ kind });
  const { getRoute } = await renderHome({ pendingTasks: [task] });

  await pressButton(title);

  expect(getRoute()).toMatchObject({
    name,
    params: { referralId: task.referralId },
  });
});

test.each([
  ['sale', 'due', 'Meera bought on 6 Jan 2025'],
  ['referral', 'due', 'Referred Meera on 3 Jan 2025'],
  ['sale', 'failed', "The last payment didn't go through"],
])('explains a %s payout that is %s', async (kind, status, expectedReason) => {
  const task = buildTask({
    kind: 'due_payout',
    occurredAt: new Date(2025, 0, 3).toISOString(),
    soldAt: new Date(2025, 0, 6).toISOString(),
    payout: { kind, status, amount: 200_000 },
  });

  await renderHome({ pendingTasks: [task] });

  expect(
    await screen.findByRole('button', { name: /Pay Vikram ₹2,000/ }),
  ).toHaveTextContent(expectedReason, { exact: false });
});

test('lists only the set-up steps that remain', async () => {
  await renderHome({
    setupProgress: buildRecord('SetupProgressOutput', { hasPhoto: true }),
  });

  expect(await screen.findByText('Ask for a referral')).toBeOnTheScreen();
  expect(screen.queryByText('Add your photo')).not.toBeOnTheScreen();
});

test('drops the optional set-up steps after both requests are sent', async () => {
  await renderHome({ setupProgress: COMPLETE_SETUP });

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});
