import { http } from '../api/client';

/** @import { PagePasskeyOutput, PasskeyOutput, SessionOutput } from '../api/schema' */

/** @type {(cursor: string | null) => Promise<PagePasskeyOutput>} */
export const listPasskeys = cursor =>
  http.get('/passkeys', { params: { cursor } });

/** @type {() => Promise<PublicKeyCredentialCreationOptionsJSON>} */
export const createRegistrationOptions = () => http.post('/passkeys/options');

/** @type {(credential: object) => Promise<PasskeyOutput>} */
export const registerPasskey = credential => http.post('/passkeys', credential);

/** @type {(passkeyId: string) => Promise<void>} */
export const deletePasskey = passkeyId => http.delete(`/passkeys/${passkeyId}`);

/** @type {() => Promise<PublicKeyCredentialRequestOptionsJSON>} */
export const createAuthenticationOptions = () =>
  http.post('/auth/passkey/options');

/** @type {(credential: object) => Promise<SessionOutput>} */
export const authenticatePasskey = credential =>
  http.post('/auth/passkey/verify', credential);
