import Key from 'lucide-react-native/icons/key';
import Button from '../../components/common/Button';
import { useAdapters } from '../../context/AdaptersContext';
import { usePasskeySignIn } from '../../hooks/usePasskeys';

/** `onError` runs whenever the rep ends up not signed in, including after cancelling. */
export default function PasskeySignInButton({ onError }) {
  const { passkey } = useAdapters();
  const signIn = usePasskeySignIn({ onError });

  if (!passkey.isSupported()) {
    return null;
  }
  return (
    <Button
      label="Use a passkey"
      icon={Key}
      variant="outline"
      isLoading={signIn.isPending}
      onPress={signIn.start}
    />
  );
}
