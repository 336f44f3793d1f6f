/** Sets up and inspects server state without going through the screens. */
import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios from 'axios';
import { API_URL } from './servers';

function createApiClient(token) {
  const client = axios.create({
    baseURL: API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(response => response.data);
  return client;
}

export const anonymousApi = createApiClient();

// Tests share one server, so each uses addresses and numbers of its own.
export const generateEmail = () =>
  `rep-${randomUUID().slice(0, 8)}@example.com`;
export const generatePhone = () => `+9198${randomInt(10_000_000, 100_000_000)}`;

function buildRep(session) {
  return { session, api: createApiClient(session.token) };
}

/** Creates a signed-in rep. Pass `profile: null` for one who has not set up a profile. */
export async function createRep({
  profile = { name: 'Priya Deshmukh', title: 'Solar consultant', bio: '' },
} = {}) {
  const email = generateEmail();
  const rep = buildRep(await anonymousApi.post('/dev/sessions', { email }));
  return {
    ...rep,
    email,
    profile: profile && (await rep.api.put('/profile', profile)),
  };
}

export async function createDemoRep() {
  return buildRep(await anonymousApi.post('/dev/demo-reps'));
}

export const listSms = phone =>
  anonymousApi.get('/dev/sms-messages', { params: { to: phone } });

/** Returns the link in the text at `index` among those sent to `phone`. */
export async function waitForSmsLink(phone, index = 0) {
  await expect
    .poll(async () => (await listSms(phone)).length)
    .toBeGreaterThan(index);
  return (await listSms(phone))[index].body.match(/http\S+token=\w+/)[0];
}

export async function readSignInCode(email) {
  const emails = await anonymousApi.get('/dev/emails', {
    params: { to: email },
  });
  return emails.at(-1).body.match(/\d{6}/)[0];
}

/** Sends a request of `type` to one customer, and returns the link that they receive. */
export async function sendRequest(
  rep,
  type,
  { name = 'Farhan Shaikh', phone = generatePhone(), offer } = {},
) {
  await rep.api.post('/request-batches', {
    id: randomUUID(),
    type,
    body: 'Hi {first_name}: {link}',
    recipients: [{ name, phone }],
    offer,
  });
  return waitForSmsLink(phone);
}

/** Has Farhan Shaikh refer a lead through the public form, and returns the referral's detail. */
export async function createReferral(
  rep,
  {
    leadName = 'Sana Nair',
    leadPhone = generatePhone(),
    referrerUpi = 'farhan@okbank',
    offer = { mode: 'hybrid', referralAmount: 50_000, saleAmount: 200_000 },
  } = {},
) {
  const phone = generatePhone();
  const link = await sendRequest(rep, 'referral', { phone, offer });
  await anonymousApi.post(
    link,
    new URLSearchParams({
      referrer_name: 'Farhan Shaikh',
      referrer_phone: phone,
      referrer_upi: referrerUpi,
      lead_name: leadName,
      lead_phone: leadPhone,
    }),
  );
  const { items } = await rep.api.get('/referrals');
  return rep.api.get(`/referrals/${items[0].id}`);
}

/** Makes the request of `link` older by `days`. */
export function backdateRequest(link, days) {
  const token = new URL(link).searchParams.get('token');
  return anonymousApi.post('/dev/backdated-tokens', { token, days });
}
