import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { anonymousApi, listSms } from './api';

export const getThreadPath = referral => `/referrals/${referral.id}/messages`;

export async function waitForSms(phone, body) {
  const findSms = async () =>
    (await listSms(phone)).find(sms => sms.body === body);
  await expect.poll(findSms).toBeDefined();
  return findSms();
}

/** Texts the referral's lead as `rep`, and returns the text that the lead receives. */
export async function sendMessage(rep, referral, body) {
  await rep.api.post(getThreadPath(referral), { id: randomUUID(), body });
  return waitForSms(referral.leadPhone, body);
}

export const replyToSms = (sms, body) =>
  anonymousApi.post('/dev/sms-messages', { from: sms.to, to: sms.from, body });

export const deliverReceipt = (sms, status) =>
  anonymousApi.post(`/dev/sms-messages/${sms.id}/receipts`, { status });
