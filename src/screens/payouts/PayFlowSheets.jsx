import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import DetailRow from '../../components/common/DetailRow';
import Sheet from '../../components/common/Sheet';
import { formatRupees } from '../../utils/currency';
import ManualPaymentForm from './ManualPaymentForm';
import PayeeUpiForm from './PayeeUpiForm';
import PaymentOptions from './PaymentOptions';
import { getPayeeFirstName } from './payoutLabels';
import PayoutWarnings from './PayoutWarnings';

/** Shows the sheet of the current step of `payFlow`. */
export default function PayFlowSheets({ payFlow }) {
  const { step, beginPayment, sendPayment, openStep, closeStep } = payFlow;
  if (step === null) {
    return null;
  }

  const { name, payout } = step;
  const amount = formatRupees(payout.amount);
  const firstName = getPayeeFirstName(payout);
  const openManualStep = () => openStep('manual', payout);

  return (
    <>
      <Sheet
        isOpen={name === 'upiId'}
        title={`Where should ${firstName} get paid?`}
        onClose={closeStep}
      >
        <PayeeUpiForm
          payout={payout}
          submitLabel={`Save and pay ${amount}`}
          onSaved={beginPayment}
        />
        <Button
          label="Pay another way"
          variant="outline"
          onPress={openManualStep}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={name === 'confirm'}
        title="Check before you pay"
        message="You can't take a payment back once it's sent."
        confirmLabel={`Yes, pay ${amount}`}
        cancelLabel="Not now"
        variant="primary"
        onConfirm={() => sendPayment(payout)}
        onClose={closeStep}
      >
        <PayoutWarnings payout={payout} />
        <Card>
          <DetailRow label="To" value={payout.payeeName} />
          <DetailRow label="UPI ID" value={payout.payeeUpi} />
        </Card>
      </ConfirmSheet>
      <Sheet
        isOpen={name === 'account'}
        title={`How will you pay ${firstName}?`}
        onClose={closeStep}
      >
        <PaymentOptions onPayManually={openManualStep} onClose={closeStep} />
      </Sheet>
      <Sheet
        isOpen={name === 'manual'}
        title={`Pay ${firstName} yourself`}
        onClose={closeStep}
      >
        <PayoutWarnings payout={payout} />
        <ManualPaymentForm payout={payout} onRecorded={closeStep} />
      </Sheet>
    </>
  );
}
