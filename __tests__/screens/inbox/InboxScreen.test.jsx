import { screen } from '@testing-library/react-native';
import {
  buildMessage,
  buildReply,
  buildReplyEvent,
  buildThreadTables,
} from '../../support/conversations';
import {
  api,
  fillField,
  pressButton,
  renderScreen,
} from '../../support/renderScreen';

function renderInbox(lastMessage, unreadCount = 0) {
  const item = { ...lastMessage, leadName: 'Sana Nair', unreadCount };
  return renderScreen('Inbox', {
    tables: { '/conversations': [item], ...buildThreadTables([lastMessage]) },
  });
}

test('announces a row with its unread count and last message', async () => {
  await renderInbox(buildReply('Sunday?'), 2);

  expect(
    await screen.findByRole('button', {
      name: /^Sana Nair, 2 unread, Sunday\?/,
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['sent', 'You: Hello'],
  ['failed', 'Not sent: Hello'],
])('previews a %s message as "%s"', async (status, expectedPreview) => {
  await renderInbox(buildMessage({ status }));

  expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
});

test('updates the tab badge when a reply arrives', async () => {
  const { adapters } = await renderInbox(buildMessage());
  await screen.findByText('You: Hello');
  api.tables['/unread-counts'] = { messageCount: 1, activityCount: 0 };

  adapters.pushService.emitMessage(buildReplyEvent());

  expect(
    await screen.findByRole('tab', { name: 'Inbox, 1 unread' }),
  ).toBeOnTheScreen();
});

test('keeps a draft when the rep leaves the thread and returns', async () => {
  await renderInbox(buildMessage());
  await pressButton(/You: Hello/);
  await fillField('Message', 'See you at');

  await pressButton('Back');
  await pressButton(/You: Hello/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'See you at',
  );
});

test('leads from the empty state to Referrals', async () => {
  const { getRoute } = await renderScreen('Inbox');

  await pressButton('See your referrals');

  expect(getRoute().name).toBe('Referrals');
});
