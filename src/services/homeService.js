import { http } from '../api/client';

/** @import { HomeOutput } from '../api/schema' */

/** @type {() => Promise<HomeOutput>} */
export const getHomeSummary = () => http.get('/home');
