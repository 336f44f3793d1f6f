import CircleCheck from 'lucide-react-native/icons/circle-check';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Notice from '../../components/common/Notice';
import TextButton from '../../components/common/TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { COLORS } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';

const STARTED_STATUSES = ['processing', 'paid'];

function describeUndo(salePayout) {
  return salePayout && salePayout.status !== 'cancelled'
    ? `The referral reopens, and the ${formatRupees(salePayout.amount)} payout to ${salePayout.payeeName} is cancelled. Marking it sold again brings the payout back.`
    : 'The referral reopens and no longer counts as a sale.';
}

/** States the sale, and offers Undo until its payout has started. */
export default function SaleNotice({ referral, isUndoing, onUndo }) {
  const sheet = useDisclosure();
  const salePayout = referral.payouts.find(({ kind }) => kind === 'sale');
  const canUndo = !STARTED_STATUSES.includes(salePayout?.status);

  return (
    <>
      <Notice
        icon={CircleCheck}
        tint="green"
        message={`Sold on ${formatDateTime(referral.soldAt)}`}
        action={
          canUndo && (
            <TextButton
              label="Undo"
              accessibilityLabel="Undo sale"
              color={COLORS.success}
              onPress={sheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title="Undo this sale?"
        message={describeUndo(salePayout)}
        confirmLabel="Undo the sale"
        cancelLabel="Keep it sold"
        isLoading={isUndoing}
        onConfirm={onUndo}
        onClose={sheet.close}
      />
    </>
  );
}
