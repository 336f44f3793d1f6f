import { expect, test } from '@playwright/test';
import { anonymousApi } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';
import {
  createDuePayout,
  generateUpiId,
  listTransfers,
  setPayoutBehavior,
  waitForPayoutStatus,
} from './support/payouts';

const PAY_LABEL = 'Pay ₹500 to Farhan Shaikh';
const RETRY_LABEL = 'Retry ₹500 to Farhan Shaikh';

test('tapping Pay twice quickly makes one transfer and ends as paid', async ({
  page,
}) => {
  const { rep, payout } = await createDuePayout();
  await openApp(page, `/referrals/${payout.referralId}`, { rep });

  await getButton(page, PAY_LABEL).dblclick();

  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  expect(await listTransfers(payout)).toEqual([
    { payoutId: payout.id, amount: 50_000 },
  ]);
});

test('a failed payout is paid after its UPI ID is corrected', async ({
  page,
}) => {
  const { rep, payout } = await createDuePayout();
  await setPayoutBehavior(payout, 'fail');
  await openApp(page, '/payouts', { rep });
  await getButton(page, PAY_LABEL).click();
  await getVisibleText(page, 'Failed: the bank declined it').click();

  await getButton(page, 'Correct UPI ID').click();
  await getField(page, 'UPI ID').fill(generateUpiId());
  await getButton(page, 'Save UPI ID').click();
  await getButton(page, RETRY_LABEL).click();
  await getButton(page, 'Yes, pay ₹500').click();

  await expect(getVisibleText(page, 'Paid to Farhan Shaikh')).toBeVisible();
  expect(await listTransfers(payout)).toHaveLength(1);
});

test('a reversed payout returns to the To pay list', async ({ page }) => {
  const { rep, payout } = await createDuePayout();
  await setPayoutBehavior(payout, 'reverse');
  await openApp(page, '/payouts', { rep });
  await getButton(page, PAY_LABEL).click();
  await waitForPayoutStatus(rep, payout, 'paid');

  await anonymousApi.post(`/dev/payouts/${payout.id}/reconcile`);

  await expect(
    getVisibleText(page, 'Failed: the bank returned the money'),
  ).toBeVisible();
});

test('a rep without a payout account links one from Pay, then pays', async ({
  page,
}) => {
  const { rep, payout } = await createDuePayout();
  await rep.api.delete('/payout-account');
  await openApp(page, '/payouts', { rep });

  await getButton(page, PAY_LABEL).click();
  await getButton(page, /Link a payout account/).click();
  await getField(page, 'Your UPI ID').fill('priya@okaxis');
  await getButton(page, 'Link account').click();
  await getVisibleText(page, 'Verified').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, PAY_LABEL).click();

  await expect(getVisibleText(page, 'Nothing to pay')).toBeVisible();
  expect(await listTransfers(payout)).toHaveLength(1);
});

test('a payment made in a UPI app gets a receipt and no transfer', async ({
  page,
}) => {
  const { rep, payout } = await createDuePayout();
  await openApp(page, `/payouts/${payout.id}`, { rep });

  await getButton(page, /Pay it yourself/).click();
  await getField(page, 'UPI reference (optional)').fill('4012 3456 7890');
  await getButton(page, "I've paid ₹500").click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, '401234567890')).toBeVisible();
  expect(await listTransfers(payout)).toEqual([]);
});

test("a financial year's payouts reach the share sheet as CSV", async ({
  page,
}) => {
  const { rep, payout } = await createDuePayout({ leadName: 'अनिता कुलकर्णी' });
  await rep.api.put(`/payouts/${payout.id}/manual-payment`, { method: 'cash' });
  await openApp(page, '/payouts', { rep });

  await getButton(page, 'Export payouts').click();
  await getButton(page, /^Export FY/).click();

  await expect
    .poll(() => page.evaluate(() => window.adapters.share.sharedItems[0]?.text))
    .toMatch(
      /^\ufeff"Date",.*\r\n.*"Farhan Shaikh","",500,"Referral","अनिता कुलकर्णी"/,
    );
});
