import { expect, test } from '@playwright/test';
import { createReferral, createRep, sendRequest } from './support/api';
import { getVisibleText, openApp } from './support/app';

test('Insights reflects three requests, two referrals and one sale', async ({
  page,
}) => {
  const rep = await createRep();
  const offer = { mode: 'hybrid', referralAmount: 50_000, saleAmount: 200_000 };
  await sendRequest(rep, 'referral');
  await createReferral(rep, { offer });
  const referral = await createReferral(rep, { offer });
  await rep.api.put(`/referrals/${referral.id}/status`, { status: 'sold' });

  await openApp(page, '/insights', { rep });

  await expect(getVisibleText(page, '₹3,000')).toBeVisible();
  await expect(page.getByLabel('Referrals: 2, 67%')).toBeVisible();
  await expect(page.getByLabel('Sales: 1, 33%')).toBeVisible();
});
