import { http } from '../api/client';
import { fetchAllPages } from '../api/pagination';

/** @import { ContactInput, ContactOutput } from '../api/schema' */

/** @type {() => Promise<ContactOutput[]>} */
export const listAllContacts = () => fetchAllPages('/contacts');

/** @type {(contact: ContactInput) => Promise<ContactOutput>} */
export const createContact = contact => http.post('/contacts', contact);

/** @type {(contactId: string, contact: ContactInput) => Promise<ContactOutput>} */
export const updateContact = (contactId, contact) =>
  http.put(`/contacts/${contactId}`, contact);

/** @type {(contactId: string) => Promise<void>} */
export const deleteContact = contactId => http.delete(`/contacts/${contactId}`);
