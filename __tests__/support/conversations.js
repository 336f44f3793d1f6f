import { randomUUID } from 'node:crypto';
import { buildRecord } from './renderScreen';

export const CONVERSATION = buildRecord('ConversationOutput', {
  leadName: 'Sana Nair',
  leadPhone: '+919988776655',
  referrerName: 'Farhan Shaikh',
  suggestedBody: 'Hi Sana, this is Priya.',
});
export const REFERRAL_ID = CONVERSATION.referralId;

export function buildMessage(fields) {
  return buildRecord('MessageOutput', {
    referralId: REFERRAL_ID,
    direction: 'out',
    status: 'sent',
    body: 'Hello',
    at: new Date().toISOString(),
    ...fields,
  });
}

export const buildReply = body =>
  buildMessage({ direction: 'in', status: 'received', body });

export function buildThreadTables(messages, conversationFields) {
  return {
    [`/referrals/${REFERRAL_ID}/conversation`]: {
      ...CONVERSATION,
      ...conversationFields,
    },
    [`/referrals/${REFERRAL_ID}/messages`]: messages,
  };
}

export function buildReplyEvent({
  id = randomUUID(),
  referralId = REFERRAL_ID,
} = {}) {
  const url = `saakh://referrals/${referralId}/messages`;
  return {
    type: 'message.received',
    referralId,
    notification: { id, title: 'Sana Nair', body: 'Sunday?', url },
  };
}
