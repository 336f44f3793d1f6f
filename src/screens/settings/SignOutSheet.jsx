import ConfirmSheet from '../../components/common/ConfirmSheet';
import { useSignOut } from '../../hooks/useSession';

export default function SignOutSheet({ isOpen, message, onClose }) {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out of Saakh?"
      message={message}
      confirmLabel="Yes, sign out"
      variant="navy"
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
