import { test } from '@playwright/test';
import { createDemoRep, createReferral, createRep } from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setOnline,
} from '../support/app';
import {
  getThreadPath,
  replyToSms,
  sendMessage,
} from '../support/conversations';
import { API_URL } from '../support/servers';
import { captureQueryStates, captureScreen, waitForContent } from './capture';

const LONG_NAME = 'श्रीमती लक्ष्मीप्रिया वेंकटसुब्रमण्यम कृष्णमूर्ति अय्यर';

async function openThread(page, rep, referral) {
  await openApp(page, getThreadPath(referral), { rep });
  await getButton(page, /Open referral/).waitFor();
}

captureQueryStates('inbox', { path: '/inbox', apiPath: '/conversations' });
captureQueryStates('activity', { path: '/activity', apiPath: '/activities' });

test('conversation with messages, online and offline', async ({ page }) => {
  const rep = await createDemoRep();
  const { items } = await rep.api.get('/conversations');
  const referral = await rep.api.get(`/referrals/${items[0].referralId}`);
  await replyToSms(
    await sendMessage(rep, referral, 'Still on for tomorrow?'),
    'Yes, see you at 11.',
  );
  await openThread(page, rep, referral);
  await waitForContent(page);
  await captureScreen(page, 'conversation');

  await getField(page, 'Message').fill('See you then');
  await setOnline(page, false);
  await captureScreen(page, 'conversation-offline');
});

test('conversation before the first message', async ({ page }) => {
  const rep = await createRep();
  await openThread(page, rep, await createReferral(rep));
  await waitForContent(page);
  await captureScreen(page, 'conversation-empty');

  await getButton(page, 'Use this message').click();
  await captureScreen(page, 'conversation-draft');

  await getField(page, 'Message').fill('A very long message. '.repeat(24));
  await captureScreen(page, 'conversation-too-long');
});

test('conversation and inbox with a long Hindi name and a STOP', async ({
  page,
}) => {
  const rep = await createDemoRep();
  const referral = await createReferral(rep, { leadName: LONG_NAME });
  const sms = await sendMessage(
    rep,
    referral,
    `नमस्ते! ₹2,40,000 का कोटेशन: https://example.com/${'quotation'.repeat(6)}`,
  );
  await replyToSms(sms, 'धन्यवाद, लेकिन हमने पिछले महीने ही सोलर पैनल लगवा लिए हैं।');
  await replyToSms(sms, 'STOP');
  await openApp(page, '/inbox', { rep });
  await waitForContent(page);
  await captureScreen(page, 'inbox-long-name');

  await getVisibleText(page, LONG_NAME).click();
  await getVisibleText(page, 'Today').waitFor();
  await captureScreen(page, 'conversation-stop');
});

test('conversation with a landline', async ({ page }) => {
  const rep = await createRep();
  await openThread(
    page,
    rep,
    await createReferral(rep, { leadPhone: '+912226123456' }),
  );
  await waitForContent(page);
  await captureScreen(page, 'conversation-call-instead');
});

test('conversation while loading and after a server error', async ({
  page,
}) => {
  const rep = await createRep();
  const referral = await createReferral(rep);
  await page.route(`${API_URL}${getThreadPath(referral)}*`, () => {});
  await openThread(page, rep, referral);
  await captureScreen(page, 'conversation-loading');

  await page.route(`${API_URL}/referrals/**`, route =>
    route.fulfill({ status: 500 }),
  );
  await page.reload();
  await getVisibleText(page, "This didn't load").waitFor();
  await captureScreen(page, 'conversation-error');
});
