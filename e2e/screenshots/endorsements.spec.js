import { test } from '@playwright/test';
import { createDemoRep, createRep } from '../support/api';
import { getButton, getVisibleText, openApp, setOnline } from '../support/app';
import { createEndorsement } from '../support/publicPages';
import { captureQueryStates, captureScreen } from './capture';

captureQueryStates('endorsements', {
  path: '/endorsements',
  apiPath: '/endorsements',
});

test('share profile and share endorsement', async ({ page }) => {
  await openApp(page, '/endorsements', { rep: await createDemoRep() });
  await getButton(page, /^Share endorsement/)
    .first()
    .click();
  await captureScreen(page, 'share-endorsement');

  await getButton(page, 'Back').click();
  await getButton(page, 'Share profile').click();
  await captureScreen(page, 'share-profile');
  await setOnline(page, false);
  await captureScreen(page, 'share-profile-offline');
});

test('share endorsement without an endorsement', async ({ page }) => {
  await openApp(page, '/share-endorsement', { rep: await createRep() });
  await getVisibleText(page, 'Nothing to share here').waitFor();
  await captureScreen(page, 'share-endorsement-empty');
});

test('endorsements with long and Devanagari names', async ({ page }) => {
  const rep = await createRep({
    profile: {
      name: 'Lakshminarayanan Venkatasubramaniam',
      title: 'वरिष्ठ बीमा सलाहकार और क्षेत्रीय बिक्री प्रबंधक',
      bio: '',
    },
  });
  await createEndorsement(rep, {
    authorName: 'श्रीमती राजलक्ष्मी विश्वनाथन कुलकर्णी',
    rating: 4,
    text: 'हर सवाल का जवाब धैर्य से दिया। क्लेम भी एक हफ़्ते में मिल गया। '.repeat(3),
  });
  await openApp(page, '/endorsements', { rep });
  await getButton(page, /^Share endorsement/).click();
  await captureScreen(page, 'share-endorsement-long');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'endorsements-long');
  await getButton(page, 'Share profile').click();
  await captureScreen(page, 'share-profile-long');

  await getButton(page, 'Back').click();
  await getButton(page, /^Hide endorsement/).click();
  await getButton(page, /^Show endorsement/).waitFor();
  await captureScreen(page, 'endorsements-hidden');
});
