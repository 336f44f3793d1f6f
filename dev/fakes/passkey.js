import { AdapterError } from '../../src/adapters/AdapterError';

const CREDENTIAL_ID = 'ZmFrZS1wYXNza2V5';
const UNSIGNED_BYTES = 'ZmFrZQ';

/** Its credentials have the WebAuthn shape but no valid signature. */
export function createFakePasskey({ passkeyError }) {
  function buildCredential(response) {
    if (passkeyError) {
      throw new AdapterError(passkeyError);
    }
    return {
      id: CREDENTIAL_ID,
      rawId: CREDENTIAL_ID,
      type: 'public-key',
      response: { clientDataJSON: UNSIGNED_BYTES, ...response },
    };
  }

  return {
    isSupported() {
      return passkeyError !== 'unsupported';
    },
    async createCredential() {
      return buildCredential({ attestationObject: UNSIGNED_BYTES });
    },
    async getCredential() {
      return buildCredential({
        authenticatorData: UNSIGNED_BYTES,
        signature: UNSIGNED_BYTES,
      });
    },
  };
}
