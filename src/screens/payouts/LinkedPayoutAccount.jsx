import AtSign from 'lucide-react-native/icons/at-sign';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import GradientPanel from '../../components/common/GradientPanel';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import RowGroup from '../../components/common/RowGroup';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeletePayoutAccount } from '../../hooks/usePayoutAccount';
import { COLORS, SPACING } from '../../theme';
import { formatDate } from '../../utils/dates';

const KINDS = {
  upi: { label: 'UPI ID', icon: AtSign },
  bank: { label: 'Bank account', icon: Landmark },
};
const STATUSES = {
  verified: {
    label: 'Verified',
    tint: 'green',
    message:
      'When you tap Pay, the reward goes from this account straight to your referrer.',
  },
  pending: {
    label: 'Being checked',
    tint: 'amber',
    message:
      'The bank is checking that this account is yours. Until then, you can pay from your UPI app or in cash.',
  },
  rejected: {
    label: 'Not verified',
    tint: 'red',
    message:
      "The bank couldn't confirm that this account is yours. Enter it again, or use another one.",
  },
};

export default function LinkedPayoutAccount({ account, onReplace }) {
  const deleteAccount = useDeletePayoutAccount();
  const deleteSheet = useDisclosure();
  const kind = KINDS[account.kind];
  const status = STATUSES[account.status];

  return (
    <>
      <GradientPanel accessible>
        <View style={styles.topRow}>
          <IconTile icon={kind.icon} size={44} />
          <Badge label={status.label} tint={status.tint} />
        </View>
        <AppText variant="title" color={COLORS.textInverse}>
          {account.label}
        </AppText>
        <AppText variant="detail" color={COLORS.textInverse}>
          {kind.label} · Added on {formatDate(account.createdAt)}
        </AppText>
      </GradientPanel>
      <Notice message={status.message} tint={status.tint} />
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon={Pencil} />}
          title="Change account"
          onPress={onReplace}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon={Trash} tint="red" />}
          title="Remove account"
          onPress={deleteSheet.open}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        title="Remove this account?"
        message="You can't pay in one tap until you link another. Payments already on their way still go through."
        confirmLabel="Remove"
        isLoading={deleteAccount.isPending}
        onConfirm={deleteAccount.mutate}
        onClose={deleteSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xl,
  },
});
