import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} OutboxEntry
 * @property {import('../api/schema').BatchInput} batch
 * @property {string | null} refusal The server's message, once it has refused the batch.
 */

const FORMAT_VERSION = 1;

const getStorageKey = repId => `outbox:${repId}`;

let lastOperation = Promise.resolve();

// Two overlapping read-modify-write cycles would lose the first one's change.
function runExclusively(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

async function readEntries(repId) {
  const payload = await AsyncStorage.getItem(getStorageKey(repId));
  if (payload === null) {
    return [];
  }
  const { version, entries } = JSON.parse(payload);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Stored outbox has version=${version}, expected ${FORMAT_VERSION}`,
    );
  }
  return entries;
}

function writeEntries(repId, entries) {
  const key = getStorageKey(repId);
  return entries.length === 0
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(
        key,
        JSON.stringify({ version: FORMAT_VERSION, entries }),
      );
}

/** @returns {Promise<OutboxEntry[]>} */
export function readStoredOutbox(repId) {
  return runExclusively(() => readEntries(repId));
}

/** Stores `transform(entries)`, and resolves with that result once it is written. */
export function updateStoredOutbox(repId, transform) {
  return runExclusively(async () => {
    const entries = transform(await readEntries(repId));
    await writeEntries(repId, entries);
    return entries;
  });
}
