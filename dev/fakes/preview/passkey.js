import { AdapterError } from '../../../src/adapters/AdapterError';
import { createFakePasskey } from '../passkey';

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
    // Browsers report a missing passkey as NotAllowedError too.
    const code = error.name === 'NotAllowedError' ? 'cancelled' : 'failed';
    throw new AdapterError(code, error);
  }
}
