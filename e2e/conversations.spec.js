import { expect, test } from '@playwright/test';
import { createReferral, createRep } from './support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setOnline,
} from './support/app';
import {
  deliverReceipt,
  getThreadPath,
  replyToSms,
  sendMessage,
  waitForSms,
} from './support/conversations';

const REPLY = 'Could you visit on Sunday?';

let rep;
let referral;

test.beforeEach(async () => {
  rep = await createRep();
  referral = await createReferral(rep);
});

/** Opens the app, and waits until its socket delivers events. */
async function openLiveApp(page, path) {
  const streamStarted = page
    .waitForEvent('websocket', { timeout: 0 })
    .then(socket => socket.waitForEvent('framereceived'));
  await openApp(page, path, { rep });
  await streamStarted;
}

async function openStartedThread(page) {
  const sms = await sendMessage(rep, referral, 'Hello');
  await openApp(page, getThreadPath(referral), { rep });
  await getVisibleText(page, 'Hello').waitFor();
  return sms;
}

const listNotifications = page =>
  page.evaluate(() => window.adapters.notifications.shownNotifications);

async function pressOnlyNotification(page) {
  await expect.poll(() => listNotifications(page)).toHaveLength(1);
  const [notification] = await listNotifications(page);
  await page.evaluate(
    id => window.adapters.notifications.pressNotification(id),
    notification.id,
  );
  return notification;
}

test("a lead's reply arrives as a notification and appears in the thread", async ({
  page,
}) => {
  await openLiveApp(page, `/referrals/${referral.id}`);
  await getButton(page, 'Message Sana').click();
  await getField(page, 'Message').fill('When can we talk?');
  await getButton(page, 'Send').click();
  const sms = await waitForSms(referral.leadPhone, 'When can we talk?');
  await getButton(page, 'Back').click();

  await replyToSms(sms, REPLY);

  expect(await pressOnlyNotification(page)).toMatchObject({
    title: 'Sana Nair',
    body: REPLY,
  });
  await expect(getVisibleText(page, REPLY)).toBeVisible();
});

test('a reply appears in the open thread without a notification', async ({
  page,
}) => {
  await replyToSms(await openStartedThread(page), REPLY);

  await expect(getVisibleText(page, REPLY)).toBeVisible();
  expect(await listNotifications(page)).toEqual([]);
});

test('two reps who text the same lead each see only their own reply', async ({
  page,
  browser,
}) => {
  const sms = await openStartedThread(page);
  const otherRep = await createRep();
  const otherReferral = await createReferral(otherRep, {
    leadPhone: referral.leadPhone,
  });
  const otherSms = await sendMessage(otherRep, otherReferral, 'Namaste');
  const otherPage = await browser.newPage();
  await openApp(otherPage, getThreadPath(otherReferral), { rep: otherRep });

  await replyToSms(otherSms, 'Reply to the second rep');
  await replyToSms(sms, 'Reply to the first rep');

  await expect(getVisibleText(page, /^Reply to/)).toHaveText([
    'Reply to the first rep',
  ]);
  await expect(getVisibleText(otherPage, /^Reply to/)).toHaveText([
    'Reply to the second rep',
  ]);
  await otherPage.close();
});

test('a reply that arrives while the phone is offline appears after it reconnects', async ({
  page,
}) => {
  const sms = await openStartedThread(page);
  await setOnline(page, false);
  await expect(getButton(page, 'Offline')).toBeDisabled();
  await replyToSms(sms, REPLY);

  await setOnline(page, true);

  await expect(getVisibleText(page, REPLY)).toBeVisible();
});

test('a reply that arrives while only the socket is down appears after it reconnects', async ({
  page,
}) => {
  let isSocketAvailable = false;
  await page.routeWebSocket(/\/events$/, socket =>
    isSocketAvailable ? socket.connectToServer() : socket.close(),
  );
  await replyToSms(await openStartedThread(page), REPLY);

  isSocketAvailable = true;

  await expect(getVisibleText(page, REPLY)).toBeVisible();
});

test('scrolling up loads older messages', async ({ page }) => {
  const sms = await sendMessage(rep, referral, 'Hello');
  await Promise.all(Array.from({ length: 45 }, () => replyToSms(sms, REPLY)));
  await openApp(page, getThreadPath(referral), { rep });
  await getVisibleText(page, REPLY).first().hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -1000);
      return getVisibleText(page, 'Hello').count();
    })
    .toBe(1);
});

test('a receipt marks the message as delivered', async ({ page }) => {
  await deliverReceipt(await openStartedThread(page), 'delivered');

  await expect(getVisibleText(page, /· Delivered/)).toBeVisible();
});

test('Retry sends an undelivered message again', async ({ page }) => {
  await deliverReceipt(await openStartedThread(page), 'failed');

  await getButton(page, 'Not delivered. Retry').click();

  await expect(getVisibleText(page, /· Sent/)).toBeVisible();
});

test('STOP removes the composer until the lead replies START', async ({
  page,
}) => {
  const sms = await openStartedThread(page);

  await replyToSms(sms, 'Stop pls');
  await expect(getVisibleText(page, /replied STOP/)).toBeVisible();
  await expect(getField(page, 'Message')).toBeHidden();

  await replyToSms(sms, 'START');
  await expect(getField(page, 'Message')).toBeVisible();
});

test('reading a thread clears the Inbox badge', async ({ page }) => {
  await replyToSms(await sendMessage(rep, referral, 'Hello'), REPLY);
  await openApp(page, '/home', { rep });
  await page.getByRole('tab', { name: 'Inbox, 1 unread' }).click();

  await getButton(page, /^Sana Nair, 1 unread/).click();
  await getVisibleText(page, 'Hello').waitFor();
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('tab', { name: 'Inbox', exact: true }),
  ).toBeVisible();
});

test("a new lead's notification opens its referral", async ({ page }) => {
  await openLiveApp(page, '/inbox');
  await createReferral(rep, { leadName: 'Rohan Mehta' });

  await pressOnlyNotification(page);

  await expect(getButton(page, 'Message Rohan')).toBeVisible();
});

test('revoking the session signs the open app out', async ({ page }) => {
  await openLiveApp(page, '/inbox');

  await rep.api.delete('/auth/session');

  await expect(getField(page, 'E-mail address')).toBeVisible();
});
