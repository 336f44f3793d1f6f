import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/toastSlice';

/** Returns `showToast(message, {tone, route})`. Tapping a toast opens its `route`. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (message, options) => {
      dispatch(toastShown({ message, ...options }));
    },
    [dispatch],
  );
}
