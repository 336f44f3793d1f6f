import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToast } from './useToast';

/**
 * useForm with a `submit` function. If `onSubmit` rejects, the server's field errors appear
 * beside their inputs, and any other failure as a toast. The input is kept either way, and
 * also when a refetch changes the `values` option.
 */
export function useApiForm({ onSubmit, ...options }) {
  const form = useForm({ resetOptions: { keepDirtyValues: true }, ...options });
  const showToast = useToast();
  // formState.isSubmitting would turn false early, when the save's refetch resets the form.
  const [isSubmitting, setIsSubmitting] = useState(false);

  function showFailure(error, fieldNames) {
    const invalidNames = fieldNames.filter(name => error.fieldErrors?.[name]);
    invalidNames.forEach((name, index) =>
      form.setError(
        name,
        { message: error.fieldErrors[name] },
        { shouldFocus: index === 0 },
      ),
    );
    if (invalidNames.length === 0) {
      showToast(error.message, { tone: 'error' });
    }
  }

  async function submitValues(values) {
    setIsSubmitting(true);
    try {
      await onSubmit(values);
    } catch (error) {
      showFailure(error, Object.keys(values));
    }
    setIsSubmitting(false);
  }

  function submit() {
    if (!isSubmitting) {
      form.handleSubmit(submitValues)();
    }
  }

  return {
    ...form,
    submit,
    isSubmitting,
    hasUnsavedChanges: form.formState.isDirty && !isSubmitting,
  };
}
