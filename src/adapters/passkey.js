import { Passkey } from 'react-native-passkey';

import { AdapterError } from './AdapterError';

const ERROR_CODE_BY_LIBRARY_CODE = {
  UserCancelled: 'cancelled',
  NoCredentials: 'no_passkey',
  CredentialAlreadyExists: 'already_exists',
  NotSupported: 'unsupported',
  // The Android phone has no password manager that can store a passkey.
  NoCreateOption: 'unsupported',
};

/**
 * Both ceremonies take the server's WebAuthn options as JSON, with no `publicKey`
 * wrapper, and resolve to the credential as JSON. They throw an AdapterError with
 * code `cancelled`, `no_passkey`, `already_exists`, `unsupported` or `failed`.
 */
export const passkey = {
  /** @returns {boolean} */
  isSupported() {
    return Passkey.isSupported();
  },

  createCredential(options) {
    return resolveCredential(Passkey.create(options));
  },

  getCredential(options) {
    return resolveCredential(Passkey.get(options));
  },
};

async function resolveCredential(credentialPromise) {
  try {
    const credential = await credentialPromise;
    // The server requires type and rawId, which the library may omit.
    return { ...credential, type: 'public-key', rawId: credential.id };
  } catch (error) {
    const code = ERROR_CODE_BY_LIBRARY_CODE[error.error] ?? 'failed';
    throw new AdapterError(code, error);
  }
}
