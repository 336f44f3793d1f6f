import { test } from '@playwright/test';
import { createRep } from '../support/api';
import { getButton, openApp, setOnline } from '../support/app';
import { API_URL } from '../support/servers';
import { captureScreen } from './capture';

test('a screen that was never loaded, while offline', async ({ page }) => {
  await openApp(page, '/me', { rep: await createRep() });
  await getButton(page, 'Insights').waitFor();
  await setOnline(page, false);
  await getButton(page, 'Insights').click();
  await captureScreen(page, 'offline-without-cache');
});

test('the root error screen', async ({ page }) => {
  // Home cannot render a summary that has no fields.
  await page.route(`${API_URL}/home`, route => route.fulfill({ json: {} }));
  await openApp(page, '/home', { rep: await createRep() });
  await getButton(page, 'Restart Saakh').waitFor();
  await captureScreen(page, 'root-error');
});
