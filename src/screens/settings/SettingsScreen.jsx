import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Key from 'lucide-react-native/icons/key';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { version as appVersion } from '../../../package.json';
import AppText from '../../components/common/AppText';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import { useAdapters } from '../../context/AdaptersContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useProfile';
import { COLORS } from '../../theme';
import DeleteAccountSheet from './DeleteAccountSheet';
import SignOutSheet from './SignOutSheet';
import UnreadEmailRow from './UnreadEmailRow';

export default function SettingsScreen({ navigation }) {
  const { linking } = useAdapters();
  const { email } = useProfile().data;
  const signOutSheet = useDisclosure();
  const deleteSheet = useDisclosure();

  function openPayouts() {
    deleteSheet.close();
    navigation.navigate('Payouts');
  }

  return (
    <Screen title="Settings">
      <ScrollContent>
        <SectionTitle title="Account" />
        <RowGroup>
          <ListRow
            accessible
            leading={<IconTile icon={AtSign} tint="gray" />}
            title="Signed in as"
            subtitle={email}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon={Landmark} tint="green" />}
            title="Payout account"
            subtitle="The account you pay from"
            onPress={() => navigation.navigate('PayoutAccount')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon={Key} tint="violet" />}
            title="Passkeys"
            subtitle="Sign in without a code"
            onPress={() => navigation.navigate('Passkeys')}
          />
          <ListRow
            hasChevron
            leading={<IconTile icon={ShieldCheck} />}
            title="Privacy"
            subtitle="What Saakh stores"
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <SectionTitle title="Notifications" />
        <RowGroup>
          <UnreadEmailRow />
          <ListRow
            hasChevron
            leading={<IconTile icon={Bell} tint="amber" />}
            title="Phone notifications"
            subtitle="Opens your phone's settings"
            onPress={() => linking.openSettings()}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={LogOut} tint="gray" />}
            title="Sign out"
            onPress={signOutSheet.open}
          />
          <ListRow
            leading={<IconTile icon={Trash} tint="red" />}
            title="Delete account"
            titleColor={COLORS.danger}
            onPress={deleteSheet.open}
          />
        </RowGroup>
        <AppText variant="caption" color={COLORS.textSecondary} align="center">
          Saakh {appVersion}
        </AppText>
      </ScrollContent>
      <SignOutSheet
        isOpen={signOutSheet.isOpen}
        message="Reminders on this phone will stop. Unsent requests wait here until you sign in again."
        onClose={signOutSheet.close}
      />
      <DeleteAccountSheet
        isOpen={deleteSheet.isOpen}
        onOpenPayouts={openPayouts}
        onClose={deleteSheet.close}
      />
    </Screen>
  );
}
