import { http } from '../api/client';

/** @import { ProfileOutput } from '../api/schema' */

/** @type {() => Promise<ProfileOutput>} */
export const getProfile = () => http.get('/profile');
