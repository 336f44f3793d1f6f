import { test } from '@playwright/test';
import { createRep, sendRequest } from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setOnline,
} from '../support/app';
import { createContact, selectSavedContacts } from '../support/compose';
import { API_URL } from '../support/servers';
import { captureScreen, waitForContent } from './capture';

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('compose with saved contacts', async ({ page }) => {
  const rep = await createRep();
  await rep.api.put('/payout-settings', {
    mode: 'hybrid',
    referralAmount: 50_000,
    saleAmount: 200_000,
  });
  await rep.api.post('/templates', {
    type: 'referral',
    title: 'Thinking about solar',
    body: 'Hi {first_name}, know anyone thinking about solar? Send them my way: {link}',
  });
  const anita = await createContact(rep, 'Anita Kulkarni');
  const farhan = await createContact(rep, 'Farhan Shaikh');
  await sendRequest(rep, 'referral', { name: 'Vikram Rao' });
  await openApp(page, '/compose?type=referral', { rep });
  await selectSavedContacts(page, anita, farhan);
  await captureScreen(page, 'compose');

  await captureSheet(page, 'Templates', 'compose-templates');
  await captureSheet(page, 'Preview', 'compose-preview');
  await captureSheet(page, 'Save as template', 'compose-save-template');
  await captureSheet(page, 'Edit offer', 'compose-offer');
  await captureSheet(page, 'Add contact', 'compose-add-contact');

  await setOnline(page, false);
  await captureScreen(page, 'compose-offline');
});

test('compose with phone contacts', async ({ page }) => {
  await openApp(page, '/compose', { rep: await createRep() });
  await waitForContent(page);
  await captureScreen(page, 'compose-phone');

  await page.getByRole('searchbox').fill('sa');
  await page.getByRole('checkbox', { name: 'Dr. Sanjay' }).click();
  await captureScreen(page, 'compose-search');

  await page.getByRole('searchbox').fill('nobody');
  await captureScreen(page, 'compose-no-results');

  await page.getByRole('searchbox').fill('राजेश');
  await getButton(page, 'Done').click();
  await getButton(page, /Edit message/).click();
  await getField(page, 'Message').fill(
    'नमस्ते {first_name} जी, क्या आप मेरे काम के बारे में दो शब्द लिखेंगे?',
  );
  await captureScreen(page, 'compose-invalid');
});

for (const contactsPermission of ['unasked', 'blocked', 'limited']) {
  test(`compose with contacts ${contactsPermission}`, async ({ page }) => {
    await openApp(page, '/compose', {
      rep: await createRep(),
      contactsPermission,
    });
    await page.getByRole('tab', { name: 'Phone contacts' }).click();
    await waitForContent(page);
    await captureScreen(page, `compose-${contactsPermission}`);
  });
}

test('compose with contacts denied and none saved', async ({ page }) => {
  await openApp(page, '/compose', {
    rep: await createRep(),
    contactsPermission: 'denied',
  });
  await getVisibleText(page, 'No saved contacts yet').waitFor();
  await captureScreen(page, 'compose-denied');
});

test('compose on a server without SMS', async ({ page }) => {
  await page.route(`${API_URL}/capabilities`, route =>
    route.fulfill({
      json: { hasSms: false, hasPayouts: true, hasDirectory: true },
    }),
  );
  await openApp(page, '/compose', { rep: await createRep() });
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'compose-without-sms');
});
