import { expect, test } from '@playwright/test';
import {
  backdateRequest,
  createRep,
  generatePhone,
  listSms,
  sendRequest,
  waitForSmsLink,
} from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';
import { createContact, selectSavedContacts } from './support/compose';
import { scanQrCode } from './support/qrCode';

let rep;
let anita;

test.beforeEach(async () => {
  rep = await createRep();
  anita = await createContact(rep, 'Anita Kulkarni');
});

test('with contacts denied, the Phone tab explains and the Saved tab works', async ({
  page,
}) => {
  await openApp(page, '/compose', { rep, contactsPermission: 'denied' });

  await page.getByRole('tab', { name: 'Phone contacts' }).click();
  await expect(
    getVisibleText(page, "Saakh can't see your contacts"),
  ).toBeVisible();

  await selectSavedContacts(page, anita);
  await getButton(page, 'Send to 1 person').click();
  await expect(getButton(page, '1 sent')).toBeVisible();
});

test('two saved contacts each get their own link, and the toast says "2 sent"', async ({
  page,
}) => {
  const farhan = await createContact(rep, 'Farhan Shaikh');
  await openApp(page, '/compose?type=endorsement', { rep });
  await selectSavedContacts(page, anita, farhan);

  await getButton(page, 'Send to 2 people').click();

  await expect(getButton(page, '2 sent')).toBeVisible();
  await expect(page).toHaveURL('/home');
  expect(await waitForSmsLink(anita.phone)).not.toBe(
    await waitForSmsLink(farhan.phone),
  );
});

test('a contact who was asked yesterday is skipped and reported', async ({
  page,
}) => {
  await backdateRequest(await sendRequest(rep, 'endorsement', anita), 1);
  await openApp(page, '/compose?type=endorsement', { rep });
  await selectSavedContacts(page, anita);

  await getButton(page, 'Send to 1 person').click();
  await getButton(page, '1 skipped').click();

  await expect(getVisibleText(page, 'Anita Kulkarni')).toBeVisible();
  await expect(getVisibleText(page, /You can ask again on/)).toBeVisible();
  expect(await listSms(anita.phone)).toHaveLength(1);
});

test('a mistyped phone contact fails alone, and is sent once corrected', async ({
  page,
}) => {
  const phone = generatePhone();
  await openApp(page, '/compose', {
    rep,
    phoneContacts: [{ name: 'Dev Joshi', phoneNumbers: ['98765 4321'] }],
  });
  await page.getByRole('checkbox', { name: 'Dev Joshi' }).click();
  await selectSavedContacts(page, anita);
  await getButton(page, 'Send to 2 people').click();
  await getButton(page, '1 sent, 1 failed').click();
  await getButton(page, /Dev Joshi/).click();

  await getField(page, 'Mobile number').fill(phone);
  await getButton(page, 'Retry').click();

  await expect.poll(() => listSms(phone)).toHaveLength(1);
});

test('a 51st recipient cannot be selected', async ({ page }) => {
  const phoneContacts = Array.from({ length: 51 }, (_, index) => ({
    name: `Customer ${index + 10}`,
    phoneNumbers: [generatePhone()],
  }));
  await openApp(page, '/compose', { rep, phoneContacts });
  await getButton(page, 'Expand contact list').click();

  for (const { name } of phoneContacts) {
    await page.getByRole('checkbox', { name }).click();
  }

  await expect(getVisibleText(page, /up to 50 people/)).toBeVisible();
  await expect(getButton(page, 'Send to 50 people')).toBeVisible();
});

test('Send it myself hands the text to the share sheet instead of texting it', async ({
  page,
}) => {
  await openApp(page, '/compose', { rep });
  await selectSavedContacts(page, anita);

  await getButton(page, 'Send it myself').click();

  await expect(getButton(page, 'Shared with Anita')).toBeVisible();
  expect(await page.evaluate(() => window.adapters.share.sharedItems)).toEqual([
    { message: expect.stringMatching(/^Hi Anita, .*token=\w{22}$/) },
  ]);
  expect(await listSms(anita.phone)).toEqual([]);
});

test('In person shows a QR code that opens the form', async ({ page }) => {
  await openApp(page, '/compose?type=referral', { rep });
  await selectSavedContacts(page, anita);

  await getButton(page, 'In person').click();
  await page.goto(await scanQrCode(page.getByRole('img', { name: /QR code/ })));

  await expect(page.locator('[name=lead_name]')).toBeVisible();
});

test('a request unanswered for 7 days gets one reminder with the same link', async ({
  page,
}) => {
  const link = await sendRequest(rep, 'endorsement', anita);
  await backdateRequest(link, 7);
  await openApp(page, '/requests', { rep });
  await getButton(page, /Anita Kulkarni/).click();

  await getButton(page, 'Send a reminder').click();

  await expect(getButton(page, 'Send a reminder')).toBeHidden();
  expect(await waitForSmsLink(anita.phone, 1)).toBe(link);
});

test('scrolling reaches the last contact of a long address book', async ({
  page,
}) => {
  const phoneContacts = Array.from({ length: 450 }, (_, index) => ({
    name: `Customer ${1000 + index}`,
    phoneNumbers: [`982200${1000 + index}`],
  }));
  await openApp(page, '/compose', { rep, phoneContacts });
  await page.getByRole('checkbox').first().hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 20_000);
      return page.getByRole('checkbox', { name: 'Customer 1449' }).isVisible();
    })
    .toBe(true);
});
