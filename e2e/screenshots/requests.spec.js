import { test } from '@playwright/test';
import {
  backdateRequest,
  createDemoRep,
  createRep,
  sendRequest,
} from '../support/api';
import { getButton, getVisibleText, openApp, setOnline } from '../support/app';
import { API_URL } from '../support/servers';
import { captureQueryStates, captureScreen, waitForContent } from './capture';

captureQueryStates('requests', { path: '/requests', apiPath: '/requests' });

async function selectPhoneContacts(page, names) {
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
}

test('queued and refused requests', async ({ page }) => {
  await openApp(page, '/requests', { rep: await createDemoRep() });
  await waitForContent(page);
  await getButton(page, 'New request').click();
  await selectPhoneContacts(page, ['Aarav', 'Aditi']);
  await setOnline(page, false);
  await getButton(page, 'Send to 2 people').click();
  await getButton(page, /^Queued/).click();
  await captureScreen(page, 'requests-queued');

  const json = {
    code: 'sms_not_configured',
    message: "Saakh can't send texts yet. Send it from your own phone instead.",
  };
  await page.route(`${API_URL}/request-batches`, route =>
    route.fulfill({ status: 409, json }),
  );
  await setOnline(page, true);
  await getVisibleText(page, json.message).waitFor();
  await captureScreen(page, 'requests-refused');
});

test('batch results and a failed request', async ({ page }) => {
  const rep = await createRep();
  await sendRequest(rep, 'endorsement', { phone: '+919820041736' });
  await openApp(page, '/compose', { rep });
  await selectPhoneContacts(page, ['Aarav', 'Om Sai', 'Venkata', 'सुनीता']);
  await getButton(page, 'Send to 4 people').click();
  await getButton(page, /1 skipped/).click();
  await waitForContent(page);
  await captureScreen(page, 'request-results');

  await getButton(page, /Om Sai/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'request-failed');
});

test('request in person', async ({ page }) => {
  await openApp(page, '/compose', { rep: await createRep() });
  await selectPhoneContacts(page, ['Aditi']);
  await getButton(page, 'In person').click();
  await page.getByRole('img', { name: /QR code/ }).waitFor();
  await captureScreen(page, 'request-qr-code');

  await page.goto(page.url().replace('/qr-code', ''));
  await getButton(page, 'Show QR code').waitFor();
  await captureScreen(page, 'request-shared');
});

test('unanswered request', async ({ page }) => {
  const rep = await createRep();
  await backdateRequest(await sendRequest(rep, 'referral'), 8);
  await openApp(page, '/requests', { rep });
  await getButton(page, /Farhan Shaikh/).click();
  await getButton(page, 'Send a reminder').waitFor();
  await captureScreen(page, 'request-unanswered');
});
