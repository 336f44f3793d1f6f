import { expect, test } from '@playwright/test';
import {
  createDemoRep,
  createReferral,
  createRep,
  sendRequest,
  waitForSmsLink,
} from '../support/api';
import {
  createEndorsement,
  getPageTitle,
  PUBLIC_PAGES,
} from '../support/publicPages';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

/** Saves screenshots/WIDTH/public-NAME.png, and checks that the page needs no horizontal scrolling. */
async function capturePage(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: `screenshots/${viewport.width}/public-${name}.png`,
      fullPage: true,
    });
    await expect
      .soft(page.locator('html'))
      .toHaveJSProperty('scrollWidth', viewport.width);
  }
}

for (const { name, title, openPage } of PUBLIC_PAGES) {
  test(`public ${name} page`, async ({ page }) => {
    await openPage(page);
    await expect(getPageTitle(page)).toHaveText(title);
    await capturePage(page, name);
  });
}

test('public profile of a new rep', async ({ page }) => {
  await page.goto((await createRep()).profile.publicUrl);
  await capturePage(page, 'profile-empty');
});

test('public referrer page after a payment', async ({ page }) => {
  const rep = await createDemoRep();
  const referral = await createReferral(rep);
  await rep.api.put(`/referrals/${referral.id}/status`, {
    status: 'contacted',
  });
  await rep.api.post(`/payouts/${referral.payouts[0].id}/pay`);
  await page.goto(await waitForSmsLink(referral.referrerPhone, 1));
  await capturePage(page, 'referrer-paid');
});

test('public pages with long and Devanagari names', async ({ page }) => {
  const rep = await createRep({
    profile: {
      name: 'Venkatanarasimharajuvaripeta Lakshminarayanan Subramaniam',
      title: 'वरिष्ठ बीमा सलाहकार और क्षेत्रीय बिक्री प्रबंधक',
      bio: 'पंद्रह साल से परिवारों को सही बीमा चुनने में मदद कर रहा हूँ।',
      publicPhone: '98765 43210',
    },
  });
  await createEndorsement(rep, {
    authorName: 'श्रीमती राजलक्ष्मी विश्वनाथन कुलकर्णी',
    rating: 4,
    text: 'हर सवाल का जवाब धैर्य से दिया।\nक्लेम भी एक हफ़्ते में मिल गया।',
  });
  await page.goto(rep.profile.publicUrl);
  await capturePage(page, 'profile-long');
  await page.goto(await sendRequest(rep, 'referral'));
  await capturePage(page, 'referral-form-long');
});
