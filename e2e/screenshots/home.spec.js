import { test } from '@playwright/test';
import { createDemoRep } from '../support/api';
import { openApp } from '../support/app';
import { captureQueryStates, captureScreen, waitForContent } from './capture';

captureQueryStates('home', { path: '/home', apiPath: '/home' });

test('home with a long Devanagari name, and Next up', async ({ page }) => {
  const rep = await createDemoRep();
  await rep.api.put('/profile', {
    name: 'श्रीमती राजलक्ष्मी वेंकटरमण सुब्रह्मण्यम देशपांडे',
    title: 'Senior relationship manager, rooftop solar',
    bio: '',
  });
  await openApp(page, '/home', { rep });
  await waitForContent(page);
  await captureScreen(page, 'home-long-name');

  await page
    .getByRole('button', { name: /^Pay / })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-next-up');
});
