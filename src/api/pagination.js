import { http } from './client';

const MAX_PAGE_SIZE = 500;

/** Reads every page of the list at `path`, for data that must be complete offline. */
export async function fetchAllPages(path) {
  const items = [];
  let cursor;
  do {
    const page = await http.get(path, {
      params: { cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
