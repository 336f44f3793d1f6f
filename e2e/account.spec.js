import { expect, test } from '@playwright/test';
import { createReferral, createRep, sendRequest } from './support/api';
import { getButton, getVisibleText, openApp } from './support/app';

async function openDeletionSheet(page, rep) {
  await openApp(page, '/settings', { rep });
  await getButton(page, 'Delete account').click();
}

test('the e-mail switch is saved on the server', async ({ page }) => {
  const rep = await createRep();
  await openApp(page, '/settings', { rep });

  await page.getByRole('switch', { name: 'E-mail alerts' }).click();

  await expect
    .poll(() => rep.api.get('/account/notification-settings'))
    .toEqual({ isUnreadEmailEnabled: false });
});

test('the deletion sheet names the unpaid total', async ({ page }) => {
  const rep = await createRep();
  await createReferral(rep);

  await openDeletionSheet(page, rep);

  await expect(page.getByRole('dialog')).toContainText('owe referrers ₹500.');
});

test('deleting the account signs out and removes the page and live links', async ({
  page,
  request,
}) => {
  const rep = await createRep();
  const formUrl = await sendRequest(rep, 'endorsement');
  await openDeletionSheet(page, rep);

  await getButton(page, 'Delete my account').click();

  await expect(getVisibleText(page, 'Sign in or get started')).toBeVisible();
  expect((await request.get(rep.profile.publicUrl)).status()).toBe(404);
  expect((await request.get(formUrl)).status()).toBe(404);
});
