import { http } from '../api/client';

/** @import { ConversationOutput, MessageInput, MessageOutput, PageInboxItemOutput, PageMessageOutput } from '../api/schema' */

const THREAD_PAGE_SIZE = 40;

/** @type {(cursor: ?string) => Promise<PageInboxItemOutput>} */
export const listConversations = cursor =>
  http.get('/conversations', { params: { cursor } });

/** @type {(referralId: string) => Promise<ConversationOutput>} */
export const getConversation = referralId =>
  http.get(`/referrals/${referralId}/conversation`);

/** @type {(referralId: string, cursor: ?string) => Promise<PageMessageOutput>} */
export const listMessages = (referralId, cursor) =>
  http.get(`/referrals/${referralId}/messages`, {
    params: { cursor, limit: THREAD_PAGE_SIZE },
  });

/** @type {(referralId: string, message: MessageInput) => Promise<MessageOutput>} */
export const sendMessage = (referralId, message) =>
  http.post(`/referrals/${referralId}/messages`, message);

/** @type {(referralId: string, messageId: string) => Promise<MessageOutput>} */
export const retryMessage = (referralId, messageId) =>
  http.post(`/referrals/${referralId}/messages/${messageId}/retry`);

/** @type {(referralId: string, newestMessageId: string) => Promise<void>} */
export const markConversationRead = (referralId, newestMessageId) =>
  http.post(`/referrals/${referralId}/messages/${newestMessageId}/read`);
