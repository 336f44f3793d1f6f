import { test } from '@playwright/test';
import { createRep } from '../support/api';
import { getButton, getField, openApp } from '../support/app';
import { captureQueryStates, captureScreen } from './capture';

captureQueryStates('templates', { path: '/templates', apiPath: '/templates' });

test('template form', async ({ page }) => {
  await openApp(page, '/templates', { rep: await createRep() });
  await getButton(page, /Ask for an endorsement/).click();
  await captureScreen(page, 'template-form');

  await getField(page, 'Message').fill('नमस्ते {first_name} जी');
  await getButton(page, 'Save template').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'template-form-invalid');
});
