import { expect, test } from '@playwright/test';
import { createReferral, createRep } from './support/api';
import { getVisibleText, openApp } from './support/app';

test('a first referral earns its award while Awards is open', async ({
  page,
}) => {
  const rep = await createRep();
  await openApp(page, '/awards', { rep });
  await getVisibleText(page, 'Your next award').waitFor();

  await createReferral(rep);

  await expect(
    page.getByRole('button', { name: 'First referral, earned on' }),
  ).toBeVisible();
});

test('a new award appears in Activity', async ({ page }) => {
  const rep = await createRep();
  await createReferral(rep);

  await openApp(page, '/activity', { rep });

  await expect(
    page.getByRole('button', { name: 'New award: First referral' }).first(),
  ).toBeVisible();
});
