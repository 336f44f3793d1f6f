import { test } from '@playwright/test';
import { createDemoRep, createRep } from '../support/api';
import { getButton, getField, openApp, setOnline } from '../support/app';
import { API_URL } from '../support/servers';
import { captureScreen } from './capture';

const LONG_PROFILE = {
  name: 'श्रीमती राजेश्वरी वेंकटसुब्रमण्यम Ananthakrishnan Iyengar',
  title: 'Senior relationship manager for retirement and health insurance',
};

test('me', async ({ page }) => {
  await openApp(page, '/me', { rep: await createDemoRep() });
  await page.getByText('Connected').waitFor();
  await captureScreen(page, 'me');
});

test('me and edit profile with a long name, offline', async ({ page }) => {
  await openApp(page, '/me', {
    rep: await createRep({ profile: LONG_PROFILE }),
  });
  await getButton(page, 'Edit profile').waitFor();
  await setOnline(page, false);
  await captureScreen(page, 'me-long-name-offline');

  await getButton(page, 'Settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'me-scrolled');

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile-edit-long-name-offline');
});

test('profile set-up', async ({ page }) => {
  await openApp(page, '/preview', { rep: await createRep({ profile: null }) });
  await getField(page, 'Your name').waitFor();
  await captureScreen(page, 'profile-setup');

  await getField(page, 'Your name').fill('Priya Deshmukh');
  await getField(page, 'About you').fill(
    'I help families go solar. '.repeat(20),
  );
  await getField(page, 'LinkedIn').fill('priya');
  await getButton(page, 'Publish my profile').click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'profile-setup-invalid');
});

test('edit profile and its photo', async ({ page }) => {
  await openApp(page, '/edit-profile', { rep: await createDemoRep() });
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Change photo').waitFor();
  await page.getByText('Photo saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'profile-edit');

  await getButton(page, 'Change photo').click();
  await captureScreen(page, 'profile-photo-sheet');

  await page.route(`${API_URL}/profile/photo`, () => {});
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'profile-photo-uploading');
});

test('photo permission denied', async ({ page }) => {
  const rep = await createRep();
  await openApp(page, '/edit-profile', {
    rep,
    photoResult: 'permission_denied',
  });
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'profile-photo-permission');
});
