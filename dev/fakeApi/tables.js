/**
 * Applies a request to `tables`, which maps a path to a list of records or to one record.
 * `minimalBody` supplies whatever the tables and the request do not.
 *
 * @returns The response body.
 */
export function applyToTables(tables, { method, path, body }, minimalBody) {
  const [, parentPath, id] = path.match(/^(.*)\/([^/]*)$/);
  const siblings = Array.isArray(tables[parentPath]) ? tables[parentPath] : [];
  const index = siblings.findIndex(record => record.id === id);
  const stored = tables[path] ?? siblings[index];
  const isList = Array.isArray(stored);

  if (method === 'GET') {
    return isList ? { ...minimalBody, items: stored } : (stored ?? minimalBody);
  }
  if (method === 'DELETE') {
    delete tables[path];
    if (index >= 0) {
      tables[parentPath] = siblings.toSpliced(index, 1);
    }
    return minimalBody;
  }

  const bodyEntries = Object.entries(body ?? {}).filter(
    ([name]) => name in (minimalBody ?? {}),
  );
  const record = {
    ...minimalBody,
    ...(!isList && stored),
    ...Object.fromEntries(bodyEntries),
  };
  if (isList) {
    tables[path] = [record, ...stored];
  } else if (index >= 0) {
    tables[parentPath] = siblings.with(index, record);
  } else {
    tables[path] = record;
  }
  return record;
}
