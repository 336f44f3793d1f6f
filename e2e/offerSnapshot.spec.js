import { expect, test } from '@playwright/test';
import { createRep, generatePhone, waitForSmsLink } from './support/api';
import { getButton, getField, getVisibleText, openApp } from './support/app';
import { createContact, selectSavedContacts } from './support/compose';

async function saveHybridOffer(page, referralAmount, saleAmount) {
  await page.getByRole('radio', { name: 'Both' }).click();
  await getField(page, 'Amount for a referral').fill(referralAmount);
  await getField(page, 'Amount for a sale').fill(saleAmount);
  await getButton(page, 'Save offer').click();
  await getVisibleText(page, 'Offer saved for future requests').waitFor();
}

async function submitLead(context, referrerPhone) {
  const formPage = await context.newPage();
  await formPage.goto(await waitForSmsLink(referrerPhone));
  await formPage.getByLabel('Their name').fill('Sana Nair');
  await formPage.getByLabel('Their mobile number').fill(generatePhone());
  await formPage.getByLabel('Your name').fill('Farhan Shaikh');
  await formPage.getByLabel('Your mobile number').fill(referrerPhone);
  await getButton(formPage, 'Send referral').click();
  await formPage.waitForURL('**/referrer?*');
  await formPage.close();
}

test('payouts keep the offer of the request after the rep changes the amounts', async ({
  page,
  context,
}) => {
  const rep = await createRep();
  const farhan = await createContact(rep, 'Farhan Shaikh');
  await openApp(page, '/payout-settings', { rep });
  await saveHybridOffer(page, '500', '2,000');
  await getButton(page, 'Request referral').click();
  await selectSavedContacts(page, farhan);
  await getButton(page, 'Send to 1 person').click();

  await submitLead(context, farhan.phone);
  await page.goto('/payout-settings');
  await saveHybridOffer(page, '900', '9,000');
  await getButton(page, /Say hello to Sana/).click();
  await getButton(page, 'Mark sold').click();
  await getButton(page, 'Undo sale').waitFor();

  await expect(getButton(page, /for the (referral|sale)/)).toHaveText([
    /₹500 for the referral\s*Due/,
    /₹2,000 for the sale\s*Due/,
  ]);
});
