import { test } from '@playwright/test';
import { createDemoRep, createRep } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/servers';
import { captureQueryStates, captureScreen } from './capture';

captureQueryStates('awards', { path: '/awards', apiPath: '/awards' });

test('award detail', async ({ page }) => {
  await openApp(page, '/awards', { rep: await createDemoRep() });
  await page.getByRole('button', { name: 'Top rated, earned on' }).click();
  await captureScreen(page, 'awards-detail');
});

test('awards without a directory', async ({ page }) => {
  await page.route(`${API_URL}/awards`, route =>
    route.fulfill({ json: { earned: [], upcoming: [] } }),
  );
  await openApp(page, '/awards', { rep: await createRep() });
  await getVisibleText(page, 'No awards on offer yet').waitFor();
  await captureScreen(page, 'awards-no-directory');
});
