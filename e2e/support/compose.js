import { generatePhone } from './api';

/** Saves a contact with a number of its own for `rep`. */
export function createContact(rep, name, phone = generatePhone()) {
  return rep.api.post('/contacts', { name, phone });
}

export async function selectSavedContacts(page, ...contacts) {
  await page.getByRole('tab', { name: 'Saved contacts' }).click();
  for (const { name } of contacts) {
    await page.getByRole('checkbox', { name }).click();
  }
}
