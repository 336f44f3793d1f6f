import { test } from '@playwright/test';
import { createDemoRep, createReferral, createRep } from '../support/api';
import { getButton, getVisibleText, openApp, setOnline } from '../support/app';
import { API_URL } from '../support/servers';
import { captureScreen, waitForContent } from './capture';

test('settings and its sheets', async ({ page }) => {
  const rep = await createRep();
  await createReferral(rep);
  await openApp(page, '/settings', { rep });
  await waitForContent(page);
  await captureScreen(page, 'settings');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'See payouts').waitFor();
  await captureScreen(page, 'settings-delete');

  await setOnline(page, false);
  await captureScreen(page, 'settings-delete-offline');
});

test('deletion while a payout is processing', async ({ page }) => {
  await openApp(page, '/settings', { rep: await createDemoRep() });
  await getButton(page, 'Delete account').click();
  await getVisibleText(page, /still processing/).waitFor();
  await captureScreen(page, 'settings-delete-processing');
});

test('settings after a server error', async ({ page }) => {
  await page.route(`${API_URL}/account/*`, route =>
    route.fulfill({ status: 500 }),
  );
  await openApp(page, '/settings', { rep: await createRep() });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'settings-error');

  await getButton(page, 'Delete account').click();
  await getVisibleText(page, "We couldn't check your payouts.").waitFor();
  await captureScreen(page, 'settings-delete-error');
});

test('privacy', async ({ page }) => {
  await openApp(page, '/preview');
  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'privacy');

  await page.getByText(/STOP keeps working/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-scrolled');
});
