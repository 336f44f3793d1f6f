import { http } from '../api/client';

/** @type {() => Promise<import('../api/schema').AwardsOutput>} */
export const listAwards = () => http.get('/awards');
