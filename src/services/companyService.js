import { http } from '../api/client';

/** @import { CompanyLinkOutput, CompanySearchOutput } from '../api/schema' */

/** @type {(searchText: string) => Promise<CompanySearchOutput>} */
export const searchCompanies = searchText =>
  http.get('/companies', { params: { q: searchText } });

/** @type {() => Promise<CompanyLinkOutput | null>} */
export const getCompanyLink = () => http.get('/company-link');

/** @type {() => Promise<CompanyLinkOutput | null>} */
export const refreshCompanyLink = () => http.post('/company-link/refresh');

/** @type {(companyId: string) => Promise<CompanyLinkOutput>} */
export const createCompanyLink = companyId =>
  http.post('/company-link', { companyId });

/** @type {() => Promise<void>} */
export const deleteCompanyLink = () => http.delete('/company-link');
