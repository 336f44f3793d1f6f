import { test } from '@playwright/test';
import { createRep } from '../support/api';
import { getButton, getVisibleText, openApp } from '../support/app';
import { decideCompanyLink } from '../support/company';
import { API_URL } from '../support/servers';
import { captureQueryStates, captureScreen } from './capture';

captureQueryStates('company', { path: '/company', apiPath: '/company-link' });

test('company request', async ({ page }) => {
  await openApp(page, '/company', { rep: await createRep() });
  await page.getByRole('searchbox').fill('unknown');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'company-no-results');

  await page.getByRole('searchbox').fill('sahyadri');
  await page.getByRole('button', { name: 'Sahyadri' }).click();
  await captureScreen(page, 'company-connect');

  await page.route(`${API_URL}/company-link/refresh`, route =>
    route.fulfill({ status: 503, json: { code: 'directory_unavailable' } }),
  );
  await getButton(page, 'Send request').click();
  await getVisibleText(page, 'Request sent').waitFor();
  await getVisibleText(page, 'Request sent').waitFor({ state: 'hidden' });
  await captureScreen(page, 'company-pending-outage');

  await getButton(page, 'Cancel request').click();
  await captureScreen(page, 'company-cancel');
});

test('company rejected', async ({ page }) => {
  const rep = await createRep();
  await rep.api.post('/company-link', { companyId: 'jeevan-chhaya' });
  await decideCompanyLink(rep, 'rejected');
  await openApp(page, '/company', { rep });
  await getButton(page, 'Ask again').waitFor();
  await captureScreen(page, 'company-rejected');
});

test('company without a directory', async ({ page }) => {
  await page.route(`${API_URL}/capabilities`, route =>
    route.fulfill({ json: { hasDirectory: false } }),
  );
  await openApp(page, '/company', { rep: await createRep() });
  await getVisibleText(page, 'No company directory yet').waitFor();
  await captureScreen(page, 'company-no-directory');
});
