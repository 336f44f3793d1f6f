import { useDispatch } from 'react-redux';
import {
  deleteSession,
  requestCode,
  verifyCode,
} from '../services/authService';
import { endSession, startSession } from '../store/sessionSlice';
import { useApiMutation } from './useApiMutation';

export function useRequestCode() {
  return useApiMutation({ mutationFn: requestCode });
}

export function useSignInWithCode() {
  const dispatch = useDispatch();
  return useApiMutation({
    mutationFn: verifyCode,
    onSuccess: session => dispatch(startSession(session, 'code')),
  });
}

export function useSignOut() {
  const dispatch = useDispatch();
  return useApiMutation({
    // Signing out works offline too: the token is erased, and its session expires unused.
    mutationFn: () => Promise.allSettled([deleteSession()]),
    onSuccess: () => dispatch(endSession()),
  });
}
