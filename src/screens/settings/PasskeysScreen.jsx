import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Key from 'lucide-react-native/icons/key';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconButton from '../../components/common/IconButton';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import { useAdapters } from '../../context/AdaptersContext';
import {
  useDeletePasskey,
  usePasskeyRegistration,
  usePasskeys,
} from '../../hooks/usePasskeys';
import { COLORS } from '../../theme';
import { formatDate } from '../../utils/dates';

const EMPTY_STATE = {
  icon: Fingerprint,
  title: 'No passkeys yet',
  message:
    'Sign in with your fingerprint, face or screen lock instead of a code.',
};

function PasskeyRow({ passkey: { name, createdAt, lastUsedAt }, onRemove }) {
  const usage = lastUsedAt ? `Used ${formatDate(lastUsedAt)}` : 'Not used yet';
  return (
    <ListRow
      accessible
      leading={<IconTile icon={Key} tint="violet" />}
      title={name}
      subtitle={`Added ${formatDate(createdAt)}\n${usage}`}
      action={
        <IconButton
          isPlain
          icon={Trash}
          label={`Remove ${name}`}
          color={COLORS.danger}
          onPress={onRemove}
        />
      }
    />
  );
}

export default function PasskeysScreen() {
  const adapters = useAdapters();
  const passkeysQuery = usePasskeys();
  const registration = usePasskeyRegistration();
  const deletePasskey = useDeletePasskey();
  const [selectedId, setSelectedId] = useState(null);

  const closeSheet = () => setSelectedId(null);

  return (
    <Screen
      title="Passkeys"
      footer={
        adapters.passkey.isSupported() ? (
          <Button
            label="Add a passkey"
            icon={Plus}
            isLoading={registration.isPending}
            onPress={registration.start}
          />
        ) : (
          <Notice
            tint="gray"
            message="This phone can't use passkeys, so you sign in here with a code."
          />
        )
      }
    >
      <QueryList
        query={passkeysQuery}
        emptyState={EMPTY_STATE}
        header={
          <Notice
            icon={Fingerprint}
            message="Your fingerprint and face never leave your phone. You can always sign in with a code too."
          />
        }
        renderItem={passkey => (
          <PasskeyRow
            passkey={passkey}
            onRemove={() => setSelectedId(passkey.id)}
          />
        )}
      />
      <ConfirmSheet
        isOpen={selectedId !== null}
        title="Remove this passkey?"
        message="It will no longer sign you in on any phone. You can still use a code."
        confirmLabel="Remove"
        isLoading={deletePasskey.isPending}
        onConfirm={() =>
          deletePasskey.mutate(selectedId, { onSettled: closeSheet })
        }
        onClose={closeSheet}
      />
    </Screen>
  );
}
