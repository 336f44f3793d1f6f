import { normalizeTypedText } from './text';

const PHONE_QUERY = /^[\d\s()+-]+$/;

/** Keeps the contacts whose number contains `query`, or whose name contains each of its words. */
export function filterContacts(contacts, query) {
  const text = normalizeTypedText(query);
  if (PHONE_QUERY.test(text)) {
    const digits = text.replace(/\D/g, '').replace(/^0+/, '');
    return contacts.filter(contact => contact.phone.includes(digits));
  }
  const words = query.toLowerCase().split(/\s+/);
  return contacts.filter(contact => {
    const name = contact.name.toLowerCase();
    return words.every(word => name.includes(word));
  });
}
