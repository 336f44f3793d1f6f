import { API_URL } from './servers';

/**
 * Opens the preview at the deep link `path`, signed in as `rep` if one is given.
 * Other options go to createPreviewAdapters.
 */
export async function openApp(page, path, { rep, ...options } = {}) {
  await page.addInitScript(globals => Object.assign(window, globals), {
    apiUrl: API_URL,
    adapterOptions: { session: rep?.session, ...options },
  });
  await page.goto(path);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Finds `text` on the screen in front. Screens behind it stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function setOnline(page, isOnline) {
  return page.context().setOffline(!isOnline);
}
