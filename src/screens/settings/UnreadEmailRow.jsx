import Mail from 'lucide-react-native/icons/mail';
import { ActivityIndicator } from 'react-native';
import AppSwitch from '../../components/common/AppSwitch';
import Badge from '../../components/common/Badge';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import TextButton from '../../components/common/TextButton';
import {
  useNotificationSettings,
  useUpdateNotificationSettings,
} from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { COLORS } from '../../theme';

const TITLE = 'E-mail alerts';

function UnreadEmailControl() {
  const isOnline = useIsOnline();
  const settingsQuery = useNotificationSettings();
  const updateSettings = useUpdateNotificationSettings();
  const settings = updateSettings.isPending
    ? updateSettings.variables
    : settingsQuery.data;

  if (settings) {
    return (
      <AppSwitch
        label={TITLE}
        value={settings.isUnreadEmailEnabled}
        onValueChange={isUnreadEmailEnabled =>
          updateSettings.mutate({ isUnreadEmailEnabled })
        }
      />
    );
  }
  if (!isOnline) {
    return <Badge label="Offline" />;
  }
  if (settingsQuery.isError) {
    return <TextButton label="Try again" onPress={settingsQuery.refetch} />;
  }
  return <ActivityIndicator aria-label="Loading" color={COLORS.teal} />;
}

export default function UnreadEmailRow() {
  return (
    <ListRow
      leading={<IconTile icon={Mail} tint="blue" />}
      title={TITLE}
      subtitle="When a new lead or reply stays unread for 10 minutes"
      action={<UnreadEmailControl />}
    />
  );
}
