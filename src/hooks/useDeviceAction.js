import { useMutation } from '@tanstack/react-query';
import { useToast } from './useToast';

/** Runs an adapter call. Its errors are not in the rep's words, so it shows `failureMessage`. */
export function useDeviceAction(action, { successMessage, failureMessage }) {
  const showToast = useToast();
  return useMutation({
    mutationFn: action,
    onSuccess: () => successMessage && showToast(successMessage),
    onError: () => showToast(failureMessage, { tone: 'error' }),
  });
}
