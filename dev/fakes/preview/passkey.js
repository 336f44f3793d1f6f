import { AdapterError } from '../../../src/adapters/AdapterError';
import { createFakePasskey } from '../passkey';

const ERROR_CODE_BY_NAME = {
  // Browsers report a missing passkey as NotAllowedError too.
  NotAllowedError: 'cancelled',
  InvalidStateError: 'already_exists',
};

/** Uses the browser's WebAuthn, which Chromium's virtual authenticator can answer. */
export function createPreviewPasskey({ passkeyError }) {
  if (passkeyError) {
    return createFakePasskey({ passkeyError });
  }
  return {
    isSupported() {
      return 'PublicKeyCredential' in window;
    },
    async createCredential(options) {
      const publicKey =
        PublicKeyCredential.parseCreationOptionsFromJSON(options);
      return serializeCredential(navigator.credentials.create({ publicKey }));
    },
    async getCredential(options) {
      const publicKey =
        PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return serializeCredential(navigator.credentials.get({ publicKey }));
    },
  };
}

async function serializeCredential(credentialPromise) {
  try {
    const credential = await credentialPromise;
    return credential.toJSON();
  } catch (error) {
    throw new AdapterError(ERROR_CODE_BY_NAME[error.name] ?? 'failed', error);
  }
}
