import { http } from '../api/client';

/** @import { CapabilitiesOutput, HealthOutput } from '../api/schema' */

/** @type {() => Promise<HealthOutput>} */
export const checkHealth = () => http.get('/health');

/** @type {() => Promise<CapabilitiesOutput>} */
export const getCapabilities = () => http.get('/capabilities');
