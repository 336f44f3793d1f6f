import { test } from '@playwright/test';
import { createRep } from '../support/api';
import { getButton, openApp } from '../support/app';
import { addVirtualAuthenticator, signInWithCode } from '../support/signIn';
import { captureQueryStates, captureScreen, waitForContent } from './capture';

captureQueryStates('passkeys', { path: '/passkeys', apiPath: '/passkeys' });

test('adding and removing a passkey', async ({ page }) => {
  await addVirtualAuthenticator(page);
  await openApp(page, '/passkeys', { rep: await createRep() });
  await getButton(page, 'Add a passkey').click();
  await getButton(page, 'Remove Passkey').waitFor();
  await captureScreen(page, 'passkeys-added');

  await page.getByText('Passkey added').waitFor({ state: 'hidden' });
  await getButton(page, 'Remove Passkey').click();
  await captureScreen(page, 'passkeys-remove');
});

test('passkeys on a phone without support', async ({ page }) => {
  const rep = await createRep();
  await openApp(page, '/passkeys', { rep, passkeyError: 'unsupported' });
  await waitForContent(page);
  await captureScreen(page, 'passkeys-unsupported');
});

test('sign-in without a passkey', async ({ page }) => {
  await openApp(page, '/preview', { passkeyError: 'no_passkey' });
  await getButton(page, 'Use a passkey').click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'passkeys-sign-in-missing');
});

test('passkey offer', async ({ page }) => {
  await openApp(page, '/preview');
  await signInWithCode(page, (await createRep()).email);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'passkeys-offer');
});
