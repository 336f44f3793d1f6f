import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Sheet from '../../components/common/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useCancelPayout, useUndoManualPayment } from '../../hooks/usePayouts';
import { useToast } from '../../hooks/useToast';
import { formatRupees } from '../../utils/currency';
import ManualPaymentRow from './ManualPaymentRow';
import PayeeUpiForm from './PayeeUpiForm';
import { getPayeeFirstName, isPayable } from './payoutLabels';

function ActionRow({ icon, tint, ...rowProps }) {
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={icon} tint={tint} />}
      {...rowProps}
    />
  );
}

/** The secondary actions that the status of `payout` allows. */
export default function PayoutActions({ payout, onPayManually }) {
  const navigation = useNavigation();
  const cancelPayout = useCancelPayout();
  const undoPayment = useUndoManualPayment();
  const showToast = useToast();
  const upiSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const undoSheet = useDisclosure();

  const canEdit = isPayable(payout);
  const isManualPayment =
    payout.status === 'paid' && payout.method !== 'provider';
  const upiTitle = payout.payeeUpi ? 'Correct UPI ID' : 'Add UPI ID';
  const firstName = getPayeeFirstName(payout);
  const amount = formatRupees(payout.amount);

  function handleUpiSaved() {
    upiSheet.close();
    showToast('UPI ID saved');
  }

  const openReferral = () =>
    navigation.navigate(
      'ReferralDetail',
      { referralId: payout.referralId },
      { pop: true },
    );

  return (
    <>
      <RowGroup>
        {canEdit && <ManualPaymentRow onPress={onPayManually} />}
        {canEdit && (
          <ActionRow
            icon={AtSign}
            tint="violet"
            title={upiTitle}
            onPress={upiSheet.open}
          />
        )}
        <ActionRow
          icon={Users}
          tint="blue"
          title="See the referral"
          onPress={openReferral}
        />
        {canEdit && (
          <ActionRow
            icon={Ban}
            tint="red"
            title="Cancel this payout"
            onPress={cancelSheet.open}
          />
        )}
        {isManualPayment && (
          <ActionRow
            icon={Undo2}
            tint="amber"
            title="Undo this record"
            onPress={undoSheet.open}
          />
        )}
      </RowGroup>
      <Sheet isOpen={upiSheet.isOpen} title={upiTitle} onClose={upiSheet.close}>
        <PayeeUpiForm
          payout={payout}
          submitLabel="Save UPI ID"
          onSaved={handleUpiSaved}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={cancelSheet.isOpen}
        title="Cancel this payout?"
        message={`${firstName} won't get this ${amount} reward. You can restore it later from the referral.`}
        confirmLabel="Cancel payout"
        cancelLabel="Keep it"
        isLoading={cancelPayout.isPending}
        onConfirm={() =>
          cancelPayout.mutate(payout.id, { onSuccess: cancelSheet.close })
        }
        onClose={cancelSheet.close}
      />
      <ConfirmSheet
        isOpen={undoSheet.isOpen}
        title="Undo this record?"
        message={`Its date and reference are erased, and you owe ${firstName} ${amount} again. No money comes back.`}
        confirmLabel="Mark as not paid"
        cancelLabel="Keep it"
        isLoading={undoPayment.isPending}
        onConfirm={() =>
          undoPayment.mutate(payout.id, { onSuccess: undoSheet.close })
        }
        onClose={undoSheet.close}
      />
    </>
  );
}
