import { anonymousApi, generatePhone } from './api';

/** Saves a contact with a number of its own for `rep`. */
export function createContact(rep, name, phone = generatePhone()) {
  return rep.api.post('/contacts', { name, phone });
}

/** Makes the request of `link` older by `days`. */
export function backdateRequest(link, days) {
  const token = new URL(link).searchParams.get('token');
  return anonymousApi.post('/dev/backdated-tokens', { token, days });
}

export async function selectSavedContacts(page, ...contacts) {
  await page.getByRole('tab', { name: 'Saved contacts' }).click();
  for (const { name } of contacts) {
    await page.getByRole('checkbox', { name }).click();
  }
}
