import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  createTemplate,
  deleteTemplate,
  listAllTemplates,
  updateTemplate,
} from '../services/templateService';
import { useApiMutation } from './useApiMutation';

const invalidatedKeys = [QUERY_KEYS.templates];

/** The templates of `type`, or of both types without it. The latest edited is first. */
export function useTemplates(type) {
  return useQuery({
    queryKey: QUERY_KEYS.templates,
    queryFn: listAllTemplates,
    select: templates =>
      templates.filter(template => !type || template.type === type),
  });
}

/** Updates the template with `templateId`, or creates one without it. */
export function useSaveTemplate(templateId) {
  return useApiMutation({
    mutationFn: template =>
      templateId
        ? updateTemplate(templateId, template)
        : createTemplate(template),
    invalidatedKeys,
    successMessage: 'Template saved',
  });
}

export function useDeleteTemplate() {
  return useApiMutation({
    mutationFn: deleteTemplate,
    invalidatedKeys,
    successMessage: 'Template deleted',
  });
}
