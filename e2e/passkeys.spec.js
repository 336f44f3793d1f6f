import { expect, test } from '@playwright/test';
import { anonymousApi, createRep } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';
import { API_URL } from './support/servers';
import { addVirtualAuthenticator, signInWithCode } from './support/signIn';

const VERIFY_URL = `${API_URL}/auth/passkey/verify`;

let rep;

async function openSettings(page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, 'Settings').click();
}

async function signOut(page) {
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
}

async function acceptOfferAndSignOut(page) {
  await getButton(page, 'Add a passkey').click();
  await getVisibleText(page, 'Passkey added').waitFor();
  await signOut(page);
}

test.beforeEach(async ({ page }) => {
  rep = await createRep();
  await addVirtualAuthenticator(page);
  await openApp(page, '/preview');
  await signInWithCode(page, rep.email);
});

test('a passkey added from the offer signs the rep in', async ({ page }) => {
  await acceptOfferAndSignOut(page);

  await getButton(page, 'Use a passkey').click();

  await openSettings(page);
  await expect(getVisibleText(page, rep.email)).toBeVisible();
});

test('a replayed assertion is refused', async ({ page }) => {
  await acceptOfferAndSignOut(page);
  const responsePromise = page.waitForResponse(VERIFY_URL);
  await getButton(page, 'Use a passkey').click();
  const response = await responsePromise;
  expect(response.ok()).toBe(true);

  const replay = anonymousApi.post(
    VERIFY_URL,
    response.request().postDataJSON(),
  );

  await expect(replay).rejects.toMatchObject({
    response: { data: { code: 'expired_challenge' } },
  });
});

test('a removed passkey leads back to the code', async ({ page }) => {
  await acceptOfferAndSignOut(page);
  const { items } = await rep.api.get('/passkeys');
  await rep.api.delete(`/passkeys/${items[0].id}`);

  await getButton(page, 'Use a passkey').click();

  await expect(getVisibleText(page, /Sign in with a code/)).toBeVisible();
  await expect(getField(page, 'E-mail address')).toBeFocused();
});

test('a declined offer does not return at the next sign-in', async ({
  page,
}) => {
  await getButton(page, 'Not now').click();
  await signOut(page);

  await signInWithCode(page, rep.email);

  await openSettings(page);
  await expect(page.getByRole('dialog')).toBeHidden();
});
