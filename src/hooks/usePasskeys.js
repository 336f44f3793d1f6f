import { useDispatch } from 'react-redux';
import { AdapterError } from '../adapters/AdapterError';
import { QUERY_KEYS } from '../api/queryKeys';
import { useAdapters } from '../context/AdaptersContext';
import {
  authenticatePasskey,
  createAuthenticationOptions,
  createRegistrationOptions,
  deletePasskey,
  listPasskeys,
  registerPasskey,
} from '../services/passkeyService';
import { startSession } from '../store/sessionSlice';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { useToast } from './useToast';

const REGISTRATION_MESSAGES = {
  cancelled: 'No passkey was added.',
  already_exists: 'This phone already has your passkey.',
  unsupported:
    'To add a passkey, turn on a screen lock and a password manager.',
  failed: "Your phone couldn't make a passkey. Codes still work.",
};
const SIGN_IN_MESSAGES = {
  cancelled: 'You can sign in with a code instead.',
  no_passkey: 'This phone has no passkey for Saakh. Sign in with a code.',
  unsupported: "This phone can't use passkeys. Sign in with a code.",
  failed: "Your passkey didn't work. Sign in with a code.",
};

const invalidatedKeys = [QUERY_KEYS.passkeys];

export function usePasskeys() {
  return usePagedQuery({
    queryKey: QUERY_KEYS.passkeys,
    fetchPage: listPasskeys,
  });
}

/** A mutation that shows the phone's passkey prompt. `messages` explains each AdapterError code. */
function useCeremony(messages, options) {
  const showToast = useToast();
  const { mutateAsync, isPending } = useApiMutation(options);

  function showFailure(error) {
    if (error instanceof AdapterError) {
      showToast(messages[error.code] ?? messages.failed, { tone: 'info' });
    } else {
      showToast(error.message, { tone: 'error' });
    }
  }

  return { isPending, start: () => mutateAsync().catch(showFailure) };
}

export function usePasskeyRegistration() {
  const { passkey } = useAdapters();
  return useCeremony(REGISTRATION_MESSAGES, {
    async mutationFn() {
      const options = await createRegistrationOptions();
      return registerPasskey(await passkey.createCredential(options));
    },
    invalidatedKeys,
    successMessage: 'Passkey added',
  });
}

export function usePasskeySignIn({ onError }) {
  const { passkey } = useAdapters();
  const dispatch = useDispatch();
  return useCeremony(SIGN_IN_MESSAGES, {
    async mutationFn() {
      const options = await createAuthenticationOptions();
      return authenticatePasskey(await passkey.getCredential(options));
    },
    onSuccess: session => dispatch(startSession(session, 'passkey')),
    onError,
  });
}

export function useDeletePasskey() {
  return useApiMutation({
    mutationFn: deletePasskey,
    invalidatedKeys,
    successMessage: 'Passkey removed',
  });
}
