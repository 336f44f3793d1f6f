import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Sheet from '../../components/common/Sheet';
import TextButton from '../../components/common/TextButton';
import { useDeleteAccount, useDeletionSummary } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { COLORS } from '../../theme';
import { formatRupees } from '../../utils/currency';

function Warning({ actionLabel, onAction, ...noticeProps }) {
  return (
    <Notice
      tint="amber"
      action={
        <TextButton
          label={actionLabel}
          color={COLORS.warning}
          onPress={onAction}
        />
      }
      {...noticeProps}
    />
  );
}

function DeletionConfirmation({ onOpenPayouts, onClose }) {
  const isOnline = useIsOnline();
  const summaryQuery = useDeletionSummary();
  const deleteAccount = useDeleteAccount();
  const { unpaidAmount, hasProcessingPayout } = summaryQuery.data ?? {};

  return (
    <>
      <AppText color={COLORS.textSecondary}>
        Your page, endorsements, contacts, templates, leads and messages are
        erased for good, and links you sent stop working. Paid payouts stay on
        record.
      </AppText>
      {summaryQuery.isError && (
        <Warning
          icon={CloudAlert}
          message="We couldn't check your payouts."
          actionLabel="Try again"
          onAction={summaryQuery.refetch}
        />
      )}
      {unpaidAmount > 0 && !hasProcessingPayout && (
        <Warning
          icon={TriangleAlert}
          message={`You still owe referrers ${formatRupees(unpaidAmount)}. Saakh won't pay it or keep a record.`}
          actionLabel="See payouts"
          onAction={onOpenPayouts}
        />
      )}
      {hasProcessingPayout && (
        <Notice
          icon={Clock}
          tint="blue"
          message="A payout is still processing. You can delete your account once it finishes."
        />
      )}
      <Button
        label={isOnline ? 'Delete my account' : 'Offline'}
        variant="danger"
        isDisabled={!isOnline || summaryQuery.isError || hasProcessingPayout}
        isLoading={summaryQuery.isLoading || deleteAccount.isPending}
        onPress={deleteAccount.mutate}
      />
      <Button label="Keep my account" variant="outline" onPress={onClose} />
    </>
  );
}

export default function DeleteAccountSheet({ isOpen, onOpenPayouts, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Delete your account?" onClose={onClose}>
      <DeletionConfirmation onOpenPayouts={onOpenPayouts} onClose={onClose} />
    </Sheet>
  );
}
