import { test } from '@playwright/test';
import { anonymousApi, createRep, generatePhone } from '../support/api';
import { getButton, getField, getVisibleText, openApp } from '../support/app';
import {
  createDuePayout,
  generateUpiId,
  setPayoutBehavior,
} from '../support/payouts';
import { captureQueryStates, captureScreen, waitForContent } from './capture';

const LONG_NAME = 'श्रीमती अनुराधा वेंकटसुब्रमण्यम कृष्णमूर्ति';

async function captureAfterToast(page, name) {
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, name);
}

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
  await waitForContent(page);
  await captureAfterToast(page, name);
}

async function captureWithText(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureAfterToast(page, name);
}

/** Adds a self-referred lead at the largest reward, with long names and no UPI ID. */
async function addLongNameReferral(rep) {
  const phone = generatePhone();
  const contact = await rep.api.post('/contacts', { name: LONG_NAME, phone });
  await rep.api.put('/payout-settings', {
    mode: 'on_referral',
    referralAmount: 10_000_000,
    saleAmount: 0,
  });
  await rep.api.post('/referrals', {
    referrerContactId: contact.id,
    leadName: 'Venkatanarasimharajuvaripeta Subrahmanyam Chandrasekhar',
    leadPhone: phone,
  });
}

captureQueryStates('payouts', { path: '/payouts', apiPath: '/payouts' });
captureQueryStates('payout-account', {
  path: '/payout-account',
  apiPath: '/payout-account',
});

test('payout detail through the provider', async ({ page }) => {
  const { rep, payout } = await createDuePayout();
  await openApp(page, `/payouts/${payout.id}`, { rep });
  await captureWithText(page, /^Due to/, 'payout-due');

  await setPayoutBehavior(payout, 'stay_pending');
  await getButton(page, /^Pay ₹/).click();
  await captureWithText(page, /^On its way/, 'payout-processing');

  await setPayoutBehavior(payout, 'fail');
  await anonymousApi.post(`/dev/payouts/${payout.id}/reconcile`);
  await captureWithText(page, /^Didn't reach/, 'payout-failed');

  await setPayoutBehavior(payout, 'pay');
  await rep.api.post(`/payouts/${payout.id}/pay`, { failedAttemptNumber: 1 });
  await captureWithText(page, /^Paid to/, 'payout-receipt');
});

test('payout detail, cancelled and recorded', async ({ page }) => {
  const { rep, payout } = await createDuePayout();
  await openApp(page, `/payouts/${payout.id}`, { rep });
  await captureSheet(page, 'Cancel this payout', 'payout-cancel');
  await getButton(page, 'Cancel payout').click();
  await captureWithText(page, /^Cancelled payout/, 'payout-cancelled');

  await getButton(page, 'Restore payout').click();
  await captureSheet(page, /Pay it yourself/, 'payout-manual');
  await page.getByRole('tab', { name: 'Cash' }).click();
  await captureScreen(page, 'payout-manual-cash');
  await getButton(page, "I've paid ₹500").click();
  await captureSheet(page, 'Undo this record', 'payout-undo');
});

test('payouts of a referral', async ({ page }) => {
  const { rep, payout } = await createDuePayout();
  const referralPath = `/referrals/${payout.referralId}`;
  await setPayoutBehavior(payout, 'fail');
  await rep.api.put(`/payouts/${payout.id}/manual-payment`, { method: 'cash' });
  await rep.api.put(`${referralPath}/status`, { status: 'sold' });
  await openApp(page, referralPath, { rep });
  await getButton(page, /^Pay ₹/).click();
  await captureWithText(page, /^Failed/, 'payouts-of-referral');
});

test('payouts with long names', async ({ page }) => {
  const { rep } = await createDuePayout();
  await rep.api.delete('/payout-account');
  await addLongNameReferral(rep);
  await openApp(page, '/payouts', { rep });
  await captureWithText(page, /^Referral of/, 'payouts-long-names');
  await captureSheet(page, 'Export payouts', 'payouts-export-empty');
  await getButton(page, 'Close').click();

  await captureSheet(page, /^Pay ₹1,00,000/, 'payouts-upi-id');
  await getField(page, 'UPI ID').fill(
    'anuradha.venkatasubramaniam.1974@okhdfcbank',
  );
  await getButton(page, /^Save and pay/).click();
  await captureWithText(page, 'Check before you pay', 'payouts-confirm');
  await getButton(page, /^Yes, pay/).click();
  await captureWithText(page, 'Pay it yourself', 'payouts-options');
  await getButton(page, /Pay it yourself/).click();
  await captureWithText(page, 'Amount', 'payouts-manual-long-names');
  await getButton(page, /^I've paid/).click();

  await page.getByRole('tab', { name: 'Paid' }).click();
  await captureWithText(page, /· Referral of/, 'payouts-paid');
  await captureSheet(page, 'Export payouts', 'payouts-export');
  await getButton(page, 'Close').click();
  await getVisibleText(page, /· Referral of/).click();
  await captureWithText(page, /^Paid to/, 'payout-receipt-long-names');
});

test('payout account form and verification', async ({ page }) => {
  await openApp(page, '/payout-account', { rep: await createRep() });
  for (const [status, label] of [
    ['pending', 'Being checked'],
    ['rejected', 'Not verified'],
  ]) {
    const upiId = generateUpiId();
    await anonymousApi.put('/dev/funding-account-status', { upiId, status });
    await getField(page, 'Your UPI ID').fill(upiId);
    await getButton(page, 'Link account').click();
    await captureWithText(page, label, `payout-account-${status}`);
    await getButton(page, 'Change account').click();
  }

  await page.getByRole('tab', { name: 'Bank account' }).click();
  await getField(page, 'Name on the account').fill('Priya Deshmukh');
  await getField(page, 'Account number').fill('5010');
  await getButton(page, 'Link account').click();
  await captureWithText(page, /^Enter an account/, 'payout-account-invalid');
});
