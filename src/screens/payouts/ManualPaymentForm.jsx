import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import FormField from '../../components/common/FormField';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SegmentedControl from '../../components/common/SegmentedControl';
import TextButton from '../../components/common/TextButton';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import { useAdapters } from '../../context/AdaptersContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useRecordManualPayment } from '../../hooks/usePayouts';
import { COLORS } from '../../theme';
import { formatRupees } from '../../utils/currency';

const METHODS = [
  { value: 'upi_app', label: 'UPI app' },
  { value: 'cash', label: 'Cash' },
];

function CopyRow({ label, value, copiedText = value }) {
  const { clipboard } = useAdapters();
  const copyValue = useDeviceAction(() => clipboard.copyText(copiedText), {
    successMessage: `${label} copied`,
    failureMessage: "We couldn't copy that. Try again.",
  });

  return (
    <ListRow
      title={value}
      subtitle={label}
      action={
        <TextButton
          label="Copy"
          accessibilityLabel={`Copy ${label}`}
          onPress={copyValue.mutate}
        />
      }
    />
  );
}

/** UPI apps refuse payment links to personal UPI IDs, so the rep copies the details. */
export default function ManualPaymentForm({ payout, onRecorded }) {
  const [method, setMethod] = useState('upi_app');
  const isUpiPayment = method === 'upi_app';
  const amount = formatRupees(payout.amount);
  const recordPayment = useRecordManualPayment(payout.id);
  const form = useApiForm({
    defaultValues: { reference: '' },
    async onSubmit({ reference }) {
      await recordPayment.mutateAsync(
        isUpiPayment ? { method, reference } : { method },
      );
      onRecorded();
    },
  });

  return (
    <>
      <SegmentedControl options={METHODS} value={method} onChange={setMethod} />
      <AppText color={COLORS.textSecondary}>
        {isUpiPayment
          ? 'Pay in any UPI app, then record it here.'
          : `Give ${payout.payeeName} ${amount} in cash, then record it here.`}
      </AppText>
      {isUpiPayment && (
        <>
          <RowGroup>
            {payout.payeeUpi !== null && (
              <CopyRow label="UPI ID" value={payout.payeeUpi} />
            )}
            <CopyRow
              label="Amount"
              value={amount}
              copiedText={amount.replace(/\D/g, '')}
            />
          </RowGroup>
          <FormField
            form={form}
            name="reference"
            label="UPI reference (optional)"
            placeholder="12 digits, from your UPI app"
            {...INPUT_TYPES.number}
          />
        </>
      )}
      <Button
        label={`I've paid ${amount}`}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
