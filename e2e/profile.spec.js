import { expect, test } from '@playwright/test';
import { createRep } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';

test('a bio of 501 characters shows a length error and saves nothing', async ({
  page,
}) => {
  const rep = await createRep({ profile: null });
  await openApp(page, '/preview', { rep });
  await getField(page, 'Your name').fill('Priya Deshmukh');
  await getField(page, 'About you').fill('a'.repeat(501));

  await getButton(page, 'Publish my profile').click();

  await expect(
    getVisibleText(page, 'Use at most 500 characters. This has 501.'),
  ).toBeInViewport();
  expect(await rep.api.get('/profile')).toMatchObject({
    name: '',
    bio: '',
    publicUrl: null,
  });
});

test('publishing a profile opens Home and creates the public page', async ({
  page,
}) => {
  const rep = await createRep({ profile: null });
  await openApp(page, '/preview', { rep });
  await getField(page, 'Your name').fill('राहुल शर्मा');
  await getField(page, 'Instagram').fill('@sample.rep');

  await getButton(page, 'Publish my profile').click();

  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  await page.goto((await rep.api.get('/profile')).publicUrl);
  await expect(page).toHaveURL(/\/reps\/rahul-sharma/);
  await expect(page.getByRole('link', { name: /Instagram/ })).toHaveAttribute(
    'href',
    'https://www.instagram.com/sample.rep',
  );
});

test('a chosen photo is published as a JPEG', async ({ page, request }) => {
  const rep = await createRep();
  await openApp(page, '/edit-profile', { rep });
  await getButton(page, 'Add photo').click();

  await getButton(page, 'Choose from your photos').click();

  await getButton(page, 'Change photo').waitFor();
  const response = await request.get((await rep.api.get('/profile')).photoUrl);
  expect(response.headers()['content-type']).toBe('image/jpeg');
});
