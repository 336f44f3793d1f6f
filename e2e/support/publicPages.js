/** Drives the public pages as a customer would. */
import {
  anonymousApi,
  backdateRequest,
  createDemoRep,
  generatePhone,
  sendRequest,
} from './api';
import { getButton, getField } from './app';
import { API_URL } from './servers';

export async function submitEndorsement(
  page,
  { rating = 5, text = 'Clear quote, no surprises.' } = {},
) {
  await page.getByRole('radio', { name: `${rating} star` }).check();
  await getField(page, 'Tell others about it').fill(text);
  await getButton(page, 'Send endorsement').click();
}

export async function submitReferral(
  page,
  {
    leadName = 'Sana Nair',
    leadPhone = generatePhone(),
    referrerPhone = generatePhone(),
  } = {},
) {
  await getField(page, 'Their name').fill(leadName);
  await getField(page, 'Their mobile number').fill(leadPhone);
  await getField(page, 'Your UPI ID (optional)').fill('farhan@okbank');
  await getField(page, 'Your mobile number').fill(referrerPhone);
  await getButton(page, 'Send referral').click();
}

/** Has `authorName` endorse `rep`, without a browser. */
export async function createEndorsement(
  rep,
  {
    authorName = 'Meera Iyer',
    rating = 5,
    text = 'Clear quote, no surprises.',
  } = {},
) {
  await anonymousApi.post(
    await sendRequest(rep, 'endorsement'),
    new URLSearchParams({ author_name: authorName, rating, text }),
  );
}

export const getPageTitle = page => page.getByRole('heading', { level: 1 });

async function openForm(page, type) {
  await page.goto(await sendRequest(await createDemoRep(), type));
}

/** Every public page: the steps that reach it, and its main heading. */
export const PUBLIC_PAGES = [
  {
    name: 'profile',
    title: 'Priya Deshmukh',
    async openPage(page) {
      const rep = await createDemoRep();
      await page.goto((await rep.api.get('/profile')).publicUrl);
    },
  },
  {
    name: 'endorsement-form',
    title: 'How was working with Priya?',
    openPage: page => openForm(page, 'endorsement'),
  },
  {
    name: 'thank-you',
    title: 'Thank you, Farhan',
    async openPage(page) {
      await openForm(page, 'endorsement');
      await submitEndorsement(page);
    },
  },
  {
    name: 'referral-form',
    title: 'Refer someone to Priya',
    openPage: page => openForm(page, 'referral'),
  },
  {
    name: 'referral-form-invalid',
    title: 'Refer someone to Priya',
    async openPage(page) {
      await openForm(page, 'referral');
      await submitReferral(page, { leadPhone: '98765' });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'referrer',
    title: '₹500 earned',
    async openPage(page) {
      await openForm(page, 'referral');
      await submitReferral(page);
    },
  },
  {
    name: 'already-received',
    title: 'Already received',
    async openPage(page) {
      await openForm(page, 'referral');
      const formUrl = page.url();
      await submitReferral(page);
      await page.waitForURL('**/referrer?*');
      await page.goto(formUrl);
    },
  },
  {
    name: 'expired',
    title: 'This link has expired',
    async openPage(page) {
      await openForm(page, 'endorsement');
      await backdateRequest(page.url(), 30);
      await page.reload();
    },
  },
  {
    name: 'not-found',
    title: 'Page not found',
    openPage: page => page.goto(`${API_URL}/reps/nobody`),
  },
];
