import BookUser from 'lucide-react-native/icons/book-user';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Notice from '../../components/common/Notice';
import TextButton from '../../components/common/TextButton';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useContacts } from '../../hooks/useContacts';
import PickerMessage from './PickerMessage';
import RecipientList from './RecipientList';

export default function SavedContactsTab({
  isPermissionRefused,
  onShowPhone,
  onAdd,
  ...listProps
}) {
  const query = useContacts();
  const isOnline = useIsOnline();

  if (!query.data && !isOnline) {
    return (
      <PickerMessage
        icon={WifiOff}
        tint="gray"
        title="No connection"
        message="Saved contacts will load when you're back online."
      />
    );
  }
  if (query.isLoadingError) {
    return (
      <PickerMessage
        icon={CloudAlert}
        tint="red"
        title="This didn't load"
        message={query.error.message}
      >
        <TextButton label="Try again" onPress={query.refetch} />
      </PickerMessage>
    );
  }
  return (
    <RecipientList
      contacts={query.data}
      notice={
        isPermissionRefused && (
          <Notice
            message="Access to phone contacts is off."
            action={<TextButton label="Turn on" onPress={onShowPhone} />}
          />
        )
      }
      emptyMessage={
        <PickerMessage
          icon={BookUser}
          title="No saved contacts yet"
          message="Everyone you add or ask is saved here."
        >
          <TextButton label="Add a contact" onPress={onAdd} />
        </PickerMessage>
      }
      {...listProps}
    />
  );
}
