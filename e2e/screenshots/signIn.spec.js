import { test } from '@playwright/test';
import { generateEmail, readSignInCode } from '../support/api';
import { getButton, getField, openApp } from '../support/app';
import { captureScreen } from './capture';

test('sign-in and code entry', async ({ page }) => {
  const email = generateEmail();
  await openApp(page, '/preview');
  await getField(page, 'E-mail address').fill(email);
  await captureScreen(page, 'sign-in');

  await getButton(page, 'Send me a code').click();
  await getField(page, '6-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');

  const incorrectCode =
    (await readSignInCode(email)) === '482913' ? '482914' : '482913';
  await getField(page, '6-digit code').fill(incorrectCode);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-invalid');
});
