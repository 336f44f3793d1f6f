import { test } from '@playwright/test';
import { createRep } from '../support/api';
import { getButton, getField, openApp } from '../support/app';
import { captureQueryStates, captureScreen } from './capture';

captureQueryStates('contacts', { path: '/contacts', apiPath: '/contacts' });

test('contact form', async ({ page }) => {
  await openApp(page, '/contact-form', { rep: await createRep() });
  await getField(page, 'Name').fill('राहुल शर्मा');
  await getField(page, 'Mobile number').fill('98765');
  await getButton(page, 'Save contact').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'contact-form-invalid');

  await getButton(page, 'Back').click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'contact-form-discard');
});
