import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateQueryKeys } from '../api/queryClient';
import { useToast } from './useToast';

/**
 * useMutation that stays pending until the queries under `invalidatedKeys` are refetched.
 * `mutate` shows a failure as a toast; `mutateAsync` rejects, for a form to show it.
 */
export function useApiMutation({
  invalidatedKeys = [],
  successMessage,
  onSuccess,
  ...options
}) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const mutation = useMutation({
    ...options,
    async onSuccess(...results) {
      await onSuccess?.(...results);
      await invalidateQueryKeys(queryClient, invalidatedKeys);
      if (successMessage) {
        showToast(successMessage);
      }
    },
  });

  function mutate(variables, callbacks) {
    mutation
      .mutateAsync(variables, callbacks)
      .catch(error => showToast(error.message, { tone: 'error' }));
  }

  return { ...mutation, mutate };
}
