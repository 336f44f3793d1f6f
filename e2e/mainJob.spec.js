import { expect, test } from '@playwright/test';
import { generateEmail, generatePhone, waitForSmsLink } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';
import { selectSavedContacts } from './support/compose';
import { submitEndorsement, submitReferral } from './support/publicPages';
import { signInWithCode } from './support/signIn';

test('a new rep collects an endorsement and a referral, and pays for the sale', async ({
  page,
  browser,
}) => {
  const customer = { name: 'Farhan Shaikh', phone: generatePhone() };
  const customerPage = await browser.newPage();

  await test.step('sign in and publish a profile', async () => {
    await openApp(page, '/preview');
    await signInWithCode(page, generateEmail());
    await getField(page, 'Your name').fill('Priya Deshmukh');
    await getButton(page, 'Publish my profile').click();
    await getButton(page, 'Not now').click();
  });

  await test.step('request an endorsement', async () => {
    await getButton(page, 'Request endorsement').click();
    await getButton(page, 'Add contact').click();
    await getField(page, 'Name').fill(customer.name);
    await getField(page, 'Mobile number').fill(customer.phone);
    await getButton(page, 'Save and select').click();
    await getButton(page, 'Send to 1 person').click();
    await expect(getButton(page, '1 sent')).toBeVisible();
  });

  await test.step('request a referral with a reward for the sale', async () => {
    await getButton(page, 'Request referral').click();
    await selectSavedContacts(page, customer);
    await getButton(page, 'Edit offer').click();
    await page.getByRole('radio', { name: 'On sale' }).click();
    await getField(page, 'Amount for a sale').fill('2,000');
    await getButton(page, 'Use this offer').click();
    await getButton(page, 'Send to 1 person').click();
  });

  await test.step('answer both texts as the customer', async () => {
    await customerPage.goto(await waitForSmsLink(customer.phone, 0));
    await submitEndorsement(customerPage);
    await customerPage.goto(await waitForSmsLink(customer.phone, 1));
    await submitReferral(customerPage, { referrerPhone: customer.phone });
    await expect(getVisibleText(page, '5.0')).toBeVisible();
  });

  await test.step('mark the lead sold', async () => {
    await page.getByRole('tab', { name: 'Referrals' }).click();
    await getVisibleText(page, 'Sana Nair').click();
    await getButton(page, 'Mark sold').click();
  });

  await test.step('link a payout account and pay', async () => {
    await getButton(page, 'Pay ₹2,000 to Farhan Shaikh').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /payout account/i })
      .click();
    await getField(page, 'Your UPI ID').fill('priya@okbank');
    await getButton(page, 'Link account').click();
    await getVisibleText(page, 'Payout account linked').waitFor();
    await getButton(page, 'Back').click();
    await getButton(page, 'Pay ₹2,000 to Farhan Shaikh').click();
    await expect(getVisibleText(page, 'Paid ₹2,000 to Farhan')).toBeVisible();
  });

  await customerPage.reload();
  await expect(customerPage.getByRole('heading', { level: 1 })).toHaveText(
    '₹2,000 paid',
  );
});
