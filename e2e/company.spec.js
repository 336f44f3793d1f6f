import { expect, test } from '@playwright/test';
import { anonymousApi, createRep } from './support/api';
import { getButton, getVisibleText, openApp } from './support/app';
import { decideCompanyLink } from './support/company';
import { API_URL } from './support/servers';

test('a request approved in the console shows as connected without a reload', async ({
  page,
  context,
}) => {
  const rep = await createRep();
  await openApp(page, '/company', { rep });
  await page.getByRole('searchbox').fill('suryo');
  await page.getByRole('button', { name: 'Suryoday' }).click();
  await getButton(page, 'Send request').click();
  await expect
    .poll(() => anonymousApi.get('/dev'))
    .toContain(`"${rep.profile.publicUrl}"`);

  const consolePage = await context.newPage();
  await consolePage.goto(`${API_URL}/dev`);
  await consolePage
    .locator(`article:has(a[href="${rep.profile.publicUrl}"])`)
    .getByRole('button', { name: 'Approve' })
    .click();

  await expect(getVisibleText(page, 'Connected')).toBeVisible();
});

test('disconnecting removes the company from the public page', async ({
  page,
}) => {
  const rep = await createRep();
  await rep.api.post('/company-link', { companyId: 'suryoday' });
  await decideCompanyLink(rep, 'connected');
  expect(await anonymousApi.get(rep.profile.publicUrl)).toContain('Suryoday');
  await openApp(page, '/company', { rep });

  await getButton(page, 'Disconnect').click();
  await getButton(page, 'Yes, disconnect').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await anonymousApi.get(rep.profile.publicUrl)).not.toContain(
    'Suryoday',
  );
});
