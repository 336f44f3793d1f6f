import { expect, test } from '@playwright/test';
import {
  createDemoRep,
  generatePhone,
  sendRequest,
  waitForSmsLink,
} from './support/api';
import { getButton } from './support/app';
import { getPageTitle, submitReferral } from './support/publicPages';

async function openReferrerPage(page) {
  const rep = await createDemoRep();
  const phone = generatePhone();
  await page.goto(await sendRequest(rep, 'referral', { phone }));
  await submitReferral(page, { referrerPhone: phone });
  await expect(getPageTitle(page)).toHaveText('₹500 earned');
  const { items } = await rep.api.get('/referrals');
  return {
    rep,
    phone,
    referral: await rep.api.get(`/referrals/${items[0].id}`),
  };
}

test('Refer someone else adds a second referral to the same page', async ({
  page,
}) => {
  await openReferrerPage(page);

  await getButton(page, 'Refer someone else').click();
  await submitReferral(page, { leadName: 'Rohan Mehta' });

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Your referral of Rohan',
    'Your referral of Sana',
  ]);
});

test('the text about a payment links to the page with its reference', async ({
  page,
}) => {
  const { rep, phone, referral } = await openReferrerPage(page);

  await rep.api.post(`/payouts/${referral.payouts[0].id}/pay`);

  await page.goto(await waitForSmsLink(phone, 1));
  await expect(page.getByText('₹500 paid to fa••••@okbank')).toBeVisible();
  await expect(page.getByText(/Reference \w+/)).toBeVisible();
});

test('a revoked page shows as expired', async ({ page }) => {
  const { rep, referral } = await openReferrerPage(page);

  await rep.api.delete(`/referrals/${referral.id}/referrer-page`);

  await page.reload();
  await expect(getPageTitle(page)).toHaveText('This link has expired');
});
