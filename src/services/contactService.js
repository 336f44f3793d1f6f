import { http } from '../api/client';

/** @import { ContactInput, ContactOutput } from '../api/schema' */

const PAGE_SIZE = 500;

/**
 * Reads every page, so that contacts can be searched and chosen offline.
 *
 * @returns {Promise<ContactOutput[]>}
 */
export async function listAllContacts() {
  const contacts = [];
  let cursor;
  do {
    const page = await http.get('/contacts', {
      params: { cursor, limit: PAGE_SIZE },
    });
    contacts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return contacts;
}

/** @type {(contact: ContactInput) => Promise<ContactOutput>} */
export const createContact = contact => http.post('/contacts', contact);

/** @type {(contactId: string, contact: ContactInput) => Promise<ContactOutput>} */
export const updateContact = (contactId, contact) =>
  http.put(`/contacts/${contactId}`, contact);

/** @type {(contactId: string) => Promise<void>} */
export const deleteContact = contactId => http.delete(`/contacts/${contactId}`);
