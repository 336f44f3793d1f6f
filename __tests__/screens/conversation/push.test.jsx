import { randomUUID } from 'node:crypto';
import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildMessage,
  buildReply,
  buildReplyEvent,
  buildThreadTables,
  REFERRAL_ID,
} from '../../support/conversations';
import { api, renderScreen } from '../../support/renderScreen';

const REPLY = buildReply('Sunday?');
const REPLY_EVENT = buildReplyEvent(REPLY);
const UNREAD_TABLES = buildThreadTables([REPLY], { unreadCount: 1 });

async function renderOpenThread() {
  const { adapters } = await renderScreen('Conversation', {
    params: { referralId: REFERRAL_ID },
    tables: buildThreadTables([buildMessage()]),
  });
  await screen.findByText('Hello');
  return adapters;
}

async function pressReplyNotification() {
  const { adapters } = await renderScreen('Inbox', { tables: UNREAD_TABLES });
  await screen.findByText('No messages yet');
  adapters.pushService.emitMessage(REPLY_EVENT);
  adapters.notifications.pressNotification(REPLY.id);
  return adapters;
}

afterEach(() => focusManager.setFocused(undefined));

test('shows a reply in the open thread, without a notification', async () => {
  const { pushService, notifications } = await renderOpenThread();
  Object.assign(api.tables, buildThreadTables([REPLY]));

  pushService.emitMessage(REPLY_EVENT);

  expect(await screen.findByText('Sunday?')).toBeOnTheScreen();
  expect(notifications.shownNotifications).toEqual([]);
});

test('notifies of a reply in another thread', async () => {
  const { pushService, notifications } = await renderOpenThread();

  pushService.emitMessage(buildReplyEvent({ referralId: randomUUID() }));

  expect(notifications.shownNotifications).toMatchObject([
    { title: 'Sana Nair', body: 'Sunday?' },
  ]);
});

test('notifies of a reply in the open thread while the app is in the background', async () => {
  const { pushService, notifications } = await renderOpenThread();
  focusManager.setFocused(false);

  pushService.emitMessage(REPLY_EVENT);

  expect(notifications.shownNotifications).toHaveLength(1);
});

test('opens the thread of a pressed notification', async () => {
  await pressReplyNotification();

  expect(await screen.findByText('Sunday?')).toBeOnTheScreen();
});

test("removes a thread's notifications once it is read", async () => {
  const { notifications } = await pressReplyNotification();

  await waitFor(() => expect(notifications.shownNotifications).toEqual([]));
});

test('opens the thread of the notification that launched the app', async () => {
  await renderScreen('Inbox', {
    tables: UNREAD_TABLES,
    launchUrl: REPLY_EVENT.notification.url,
  });

  expect(await screen.findByText('Sunday?')).toBeOnTheScreen();
});

test('signs out when the session is revoked', async () => {
  const { pushService } = await renderOpenThread();
  api.setError('GET /profile', 401);

  pushService.emitMessage({ type: 'session.revoked' });

  expect(await screen.findByText("You've been signed out.")).toBeOnTheScreen();
});
