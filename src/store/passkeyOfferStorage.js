/** Remembers which reps this phone has offered a passkey. The record outlives sign-out. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const getStorageKey = repId => `passkeyOffer:${repId}`;

/** Resolves to true on the first call for `repId`, and to false on every later one. */
export async function claimPasskeyOffer(repId) {
  const isUnclaimed =
    (await AsyncStorage.getItem(getStorageKey(repId))) === null;
  await AsyncStorage.setItem(getStorageKey(repId), 'claimed');
  return isUnclaimed;
}

export function removePasskeyOffer(repId) {
  return AsyncStorage.removeItem(getStorageKey(repId));
}
