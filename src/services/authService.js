import { http } from '../api/client';

/** @import { SessionOutput, SignInCodeInput, SignInStartInput } from '../api/schema' */

/** @type {(body: SignInStartInput) => Promise<void>} */
export const requestCode = body => http.post('/auth/start', body);

/** @type {(body: SignInCodeInput) => Promise<SessionOutput>} */
export const verifyCode = body => http.post('/auth/code', body);

/** @type {() => Promise<void>} */
export const deleteSession = () => http.delete('/auth/session');
