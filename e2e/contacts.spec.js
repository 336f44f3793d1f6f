import { expect, test } from '@playwright/test';
import { createRep } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';
import { API_URL } from './support/servers';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/contacts', { rep: await createRep() });
  await getButton(page, 'Add contact').click();
  await getField(page, 'Name').fill('Anita Kulkarni');
  await getField(page, 'Mobile number').fill('098765-43210');
});

test('a saved contact is listed with its formatted number', async ({
  page,
}) => {
  await getButton(page, 'Save contact').click();

  await expect(getVisibleText(page, '+91 98765 43210')).toBeVisible();
});

test('Keep editing closes the sheet and keeps the input', async ({ page }) => {
  await getButton(page, 'Back').click();

  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Name')).toHaveValue('Anita Kulkarni');
});

test('Discard returns to the list without saving', async ({ page }) => {
  await getButton(page, 'Back').click();

  await getButton(page, 'Discard').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'No contacts yet')).toBeVisible();
});

test('contacts open from the stored cache when the server is unreachable', async ({
  page,
}) => {
  await getButton(page, 'Save contact').click();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Anita Kulkarni'),
  );
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();

  await expect(getVisibleText(page, /You're offline/)).toBeVisible();
  await expect(getVisibleText(page, 'Anita Kulkarni')).toBeVisible();
});
