import { getFirstName } from './names';
import { formatPhone, normalizePhone } from './phone';
import { formatCount } from './text';

/** @typedef {{name: string, phone: string}} Recipient `name` is '' for a nameless contact. */

export const MAX_RECIPIENT_COUNT = 50;

// Sorts after every letter, so that nameless contacts come last.
const LAST_SORT_KEY = '\uffff';

/**
 * Lists each distinct number once, by name. A number that is not valid keeps its saved form.
 *
 * @param {import('../adapters/contacts').PhoneContact[]} phoneContacts
 * @returns {Recipient[]}
 */
export function buildPhoneRecipients(phoneContacts) {
  const recipientsByPhone = new Map();
  for (const { name, phoneNumbers } of phoneContacts) {
    const sortKey = name.toLowerCase() || LAST_SORT_KEY;
    for (const number of phoneNumbers) {
      const phone = normalizePhone(number) ?? number.trim();
      if (phone && !recipientsByPhone.get(phone)?.name) {
        recipientsByPhone.set(phone, { name, phone, sortKey });
      }
    }
  }
  // On Hermes, localeCompare calls into the platform for each pair, which takes seconds in total.
  return Array.from(recipientsByPhone.values()).sort(
    (first, second) =>
      (first.sortKey > second.sortKey) - (first.sortKey < second.sortKey),
  );
}

export function getDisplayName({ name, phone }) {
  return name || formatPhone(phone);
}

export function getShortName({ name, phone }) {
  return getFirstName(name) || formatPhone(phone);
}

/** "Anita", "Anita and Farhan", or "Anita, Farhan and 3 others". */
export function describeRecipients(recipients) {
  const names = recipients.slice(0, 2).map(getShortName);
  const otherCount = recipients.length - names.length;
  return otherCount > 0
    ? `${names.join(', ')} and ${formatCount(otherCount, 'other')}`
    : names.join(' and ');
}
