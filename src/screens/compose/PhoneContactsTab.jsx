import BookUser from 'lucide-react-native/icons/book-user';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import TextButton from '../../components/common/TextButton';
import { useAdapters } from '../../context/AdaptersContext';
import PickerMessage from './PickerMessage';
import RecipientList from './RecipientList';

const PERMISSION_EXPLANATIONS = {
  unasked: {
    title: 'Choose from your phone',
    message:
      'Your contacts stay on this phone. Saakh saves only the people you ask.',
  },
  denied: {
    title: "Saakh can't see your contacts",
    message:
      'Allow access to choose from your phone. Saakh saves only the people you ask.',
  },
  blocked: {
    title: "Saakh can't see your contacts",
    message:
      'To choose from your phone, turn on Contacts for Saakh in Settings.',
  },
};

export default function PhoneContactsTab({
  phoneContacts,
  onShowSaved,
  ...listProps
}) {
  const { linking } = useAdapters();
  const { permission, requestPermission, query } = phoneContacts;

  if (permission in PERMISSION_EXPLANATIONS) {
    return (
      <PickerMessage icon={BookUser} {...PERMISSION_EXPLANATIONS[permission]}>
        {permission === 'blocked' ? (
          <Button
            isCompact
            label="Open Settings"
            onPress={linking.openSettings}
          />
        ) : (
          <Button isCompact label="Allow access" onPress={requestPermission} />
        )}
        <TextButton
          label="Use saved"
          accessibilityLabel="Use saved contacts"
          onPress={onShowSaved}
        />
      </PickerMessage>
    );
  }
  if (query.isLoadingError) {
    return (
      <PickerMessage
        icon={BookUser}
        tint="red"
        title="We couldn't read your contacts"
        message="Your saved contacts still work."
      >
        <TextButton label="Try again" onPress={query.refetch} />
      </PickerMessage>
    );
  }
  return (
    <RecipientList
      contacts={query.data}
      notice={
        permission === 'limited' && (
          <Notice
            message="Saakh sees only the contacts you allowed."
            action={
              <TextButton label="Settings" onPress={linking.openSettings} />
            }
          />
        )
      }
      emptyMessage={
        <PickerMessage
          icon={BookUser}
          title="No numbers to show"
          message="Tap Add to enter a customer's number."
        />
      }
      {...listProps}
    />
  );
}
