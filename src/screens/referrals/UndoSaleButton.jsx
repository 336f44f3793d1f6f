import Undo2 from 'lucide-react-native/icons/undo-2';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatRupees } from '../../utils/currency';

const STARTED_STATUSES = ['processing', 'paid'];

function describeUndo(salePayout) {
  return salePayout && salePayout.status !== 'cancelled'
    ? `The referral reopens, and the ${formatRupees(salePayout.amount)} payout to ${salePayout.payeeName} is cancelled. Marking it sold again brings the payout back.`
    : 'The referral reopens and no longer counts as a sale.';
}

/** Renders nothing once the sale payout has started, because the sale is then final. */
export default function UndoSaleButton({ referral, isLoading, onConfirm }) {
  const sheet = useDisclosure();
  const salePayout = referral.payouts.find(({ kind }) => kind === 'sale');

  if (STARTED_STATUSES.includes(salePayout?.status)) {
    return null;
  }
  return (
    <>
      <Button
        isCompact
        label="Undo sale"
        icon={Undo2}
        variant="outline"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title="Undo this sale?"
        message={describeUndo(salePayout)}
        confirmLabel="Undo the sale"
        cancelLabel="Keep it sold"
        isLoading={isLoading}
        onConfirm={onConfirm}
        onClose={sheet.close}
      />
    </>
  );
}
