import { http } from '../api/client';
import { fetchAllPages } from '../api/pagination';

/** @import { TemplateInput, TemplateOutput } from '../api/schema' */

/** @type {() => Promise<TemplateOutput[]>} */
export const listAllTemplates = () => fetchAllPages('/templates');

/** @type {(template: TemplateInput) => Promise<TemplateOutput>} */
export const createTemplate = template => http.post('/templates', template);

/** @type {(templateId: string, template: TemplateInput) => Promise<TemplateOutput>} */
export const updateTemplate = (templateId, template) =>
  http.put(`/templates/${templateId}`, template);

/** @type {(templateId: string) => Promise<void>} */
export const deleteTemplate = templateId =>
  http.delete(`/templates/${templateId}`);
