import { expect, test } from '@playwright/test';
import { createRep, listSms } from './support/api';
import { getButton, getVisibleText, openApp, setOnline } from './support/app';
import { createContact, selectSavedContacts } from './support/compose';
import { API_URL } from './support/servers';

const BATCHES_URL = `${API_URL}/request-batches`;

let rep;
let anita;

test.beforeEach(async ({ page }) => {
  rep = await createRep();
  anita = await createContact(rep, 'Anita Kulkarni');
  await openApp(page, '/compose?type=referral', { rep });
  await selectSavedContacts(page, anita);
});

test('a referral request made in airplane mode is queued, then sent on reconnect', async ({
  page,
}) => {
  await setOnline(page, false);
  await getButton(page, 'Send to 1 person').click();
  await getButton(page, /^Queued/).click();
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  expect(await listSms(anita.phone)).toEqual([]);

  await setOnline(page, true);

  await expect(getButton(page, '1 sent')).toBeVisible();
  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  expect(await listSms(anita.phone)).toHaveLength(1);
});

test('a queued batch is sent once after the app restarts', async ({
  page,
  context,
}) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await getButton(page, 'Send to 1 person').click();
  await expect(page).toHaveURL('/home');
  await page.close();

  const restartedPage = await context.newPage();
  await openApp(restartedPage, '/home', { rep });

  await expect(getButton(restartedPage, '1 sent')).toBeVisible();
  expect(await listSms(anita.phone)).toHaveLength(1);
});

test('a double tap on Send makes one request', async ({ page }) => {
  await getButton(page, 'Send to 1 person').dblclick({
    position: { x: 20, y: 20 },
  });

  await expect(getButton(page, '1 sent')).toBeVisible();
  expect(await listSms(anita.phone)).toHaveLength(1);
});

test('a batch whose response is lost is sent once', async ({ page }) => {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(BATCHES_URL, dropResponse, { times: 1 });

  await getButton(page, 'Send to 1 person').click();

  await expect(getButton(page, '1 sent')).toBeVisible();
  expect(await listSms(anita.phone)).toHaveLength(1);
});
