import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import { createDemoRep, createRep } from '../support/api';
import { getButton, getField, getVisibleText, openApp } from '../support/app';
import { captureQueryStates, captureScreen, waitForContent } from './capture';

const LEAD_NAMES_BY_STATE = {
  new: 'Rohan Mehta',
  lost: 'Imran Qureshi',
  duplicate: 'Aditya Kale',
  forwarded: 'Pallavi Ghosh',
  devanagari: 'राजेश्वरी',
};

async function openDemoReferral(page, leadName) {
  const rep = await createDemoRep();
  const { items } = await rep.api.get('/referrals', {
    params: { q: leadName },
  });
  await openApp(page, `/referrals/${items[0].id}`, { rep });
  await waitForContent(page);
}

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
}

captureQueryStates('referrals', { path: '/referrals', apiPath: '/referrals' });

test('referrals filtered and searched', async ({ page }) => {
  await openApp(page, '/referrals?status=open', { rep: await createDemoRep() });
  await waitForContent(page);
  await captureScreen(page, 'referrals-open');

  await getButton(page, 'Search referrals').click();
  await page.getByRole('searchbox').fill('Kabir');
  await getVisibleText(page, 'No results').waitFor();
  await captureScreen(page, 'referrals-no-results');
});

for (const [state, leadName] of Object.entries(LEAD_NAMES_BY_STATE)) {
  test(`referral: ${state}`, async ({ page }) => {
    await openDemoReferral(page, leadName);
    await captureScreen(page, `referral-${state}`);
  });
}

test('referral with its follow-up and notes', async ({ page }) => {
  await openDemoReferral(page, 'Sana Nair');
  await captureScreen(page, 'referral');
  await captureSheet(page, /^Follow up/, 'referral-follow-up');

  await getButton(page, /^Your notes/).click();
  await captureScreen(page, 'referral-notes');
});

test('referral: sold', async ({ page }) => {
  await openDemoReferral(page, 'Meera Iyer');
  await captureScreen(page, 'referral-sold');
  await captureSheet(page, 'Undo sale', 'referral-undo-sale');
});

test('referral with long names', async ({ page }) => {
  await openDemoReferral(page, 'Thiruvananthapuram');
  await captureScreen(page, 'referral-long-name');
  await captureSheet(page, /^Turn off/, 'referral-turn-off-page');
  await captureScreen(page, 'referral-attribution');
});

test('referral that does not exist', async ({ page }) => {
  const rep = await createRep();
  await openApp(page, `/referrals/${randomUUID()}`, { rep });
  await getVisibleText(page, "This didn't load").waitFor();
  await captureScreen(page, 'referral-error');
});

captureQueryStates('add-referral', {
  path: '/add-referral',
  apiPath: '/contacts',
});

test('add-referral with invalid input', async ({ page }) => {
  await openApp(page, '/add-referral', { rep: await createDemoRep() });
  await page.getByRole('searchbox').fill('Venkata');
  await getButton(page, /Venkata/).click();
  await getField(page, "Lead's mobile number").fill('98765');
  await getButton(page, 'Save referral').click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'add-referral-invalid');
});
