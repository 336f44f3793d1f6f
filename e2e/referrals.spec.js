import { expect, test } from '@playwright/test';
import { createReferral, createRep, generatePhone } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';

const getRow = (page, title) => page.getByRole('button', { name: title });

async function openNewReferral(page) {
  const rep = await createRep();
  const referral = await createReferral(rep);
  await openApp(page, `/referrals/${referral.id}`, { rep });
}

test('a new lead leaves Next up once it is marked contacted', async ({
  page,
}) => {
  const rep = await createRep();
  await createReferral(rep);
  await openApp(page, '/home', { rep });
  await getRow(page, 'Say hello to Sana').click();

  await getButton(page, 'Mark contacted').click();
  await getButton(page, 'Back').click();

  await expect(getRow(page, 'Pay Farhan ₹500')).toBeVisible();
  await expect(getRow(page, 'Say hello to Sana')).toBeHidden();
});

test('a lost referral moves to the Lost filter', async ({ page }) => {
  const rep = await createRep();
  await createReferral(rep, { leadName: 'Kabir Patel' });
  await createReferral(rep, { leadName: 'Sana Nair' });
  await openApp(page, '/referrals', { rep });
  await getRow(page, 'Kabir Patel').click();
  await getButton(page, 'Mark lost').click();
  await getButton(page, 'Reopen').waitFor();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Lost' }).click();

  await expect(getRow(page, 'Referred by')).toHaveText([/Kabir Patel/]);
});

test('search finds a lead by part of a number', async ({ page }) => {
  const rep = await createRep();
  await createReferral(rep, { leadName: 'Kabir', leadPhone: '+917012345678' });
  await createReferral(rep);
  await openApp(page, '/referrals', { rep });
  await getButton(page, 'Search referrals').click();

  await page.getByRole('searchbox').fill('070123 456');

  await expect(getRow(page, 'Referred by')).toHaveText([/Kabir/]);
});

test('undoing a sale leaves only the referral payout due', async ({ page }) => {
  await openNewReferral(page);
  await getButton(page, 'Mark sold').click();

  await getButton(page, 'Undo sale').click();
  await getButton(page, 'Undo the sale').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Payouts due: 1')).toBeVisible();
});

test('a referral added by hand owes its contact the current offer', async ({
  page,
}) => {
  const rep = await createRep();
  await rep.api.post('/contacts', { name: 'Anita', phone: generatePhone() });
  await rep.api.put('/payout-settings', {
    mode: 'on_referral',
    referralAmount: 75_000,
    saleAmount: 0,
  });
  await openApp(page, '/referrals', { rep });

  await getButton(page, 'Add referral').click();
  await getRow(page, 'Anita').click();
  await getField(page, "Lead's name").fill('Rohan Mehta');
  await getField(page, "Lead's mobile number").fill('098111-22233');
  await getButton(page, 'Save referral').click();
  await getButton(page, 'Message Rohan').waitFor();
  await getButton(page, 'Back').click();

  await expect(getRow(page, 'Rohan Mehta')).toHaveText(
    /Referred by Anita.*₹750 due/,
  );
});

test("a follow-up's notification opens its referral", async ({ page }) => {
  await openNewReferral(page);
  await getRow(page, 'Set a follow-up').click();
  await getRow(page, /^Tomorrow/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();

  await page.evaluate(() => {
    const { notifications } = window.adapters;
    notifications.pressNotification(notifications.scheduledNotifications[0].id);
  });

  await expect(getVisibleText(page, 'Follow up tomorrow')).toBeVisible();
});

test('saved notes appear on the referral', async ({ page }) => {
  await openNewReferral(page);
  await getRow(page, 'Add notes').click();
  await getField(page, 'About Sana Nair').fill('छत पर 5 kW. Quote sent. ');

  await getButton(page, 'Save notes').click();

  await expect(getRow(page, 'Your notes')).toContainText('छत पर 5 kW.');
});

test("a referrer's page that is turned off leaves the referral", async ({
  page,
}) => {
  await openNewReferral(page);
  await getButton(page, "Turn off the referrer's page").click();

  await getButton(page, 'Turn off page').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, "Referrer's page")).toBeHidden();
});
