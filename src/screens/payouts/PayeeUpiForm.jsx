import AtSign from 'lucide-react-native/icons/at-sign';
import Button from '../../components/common/Button';
import FormField from '../../components/common/FormField';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import { useApiForm } from '../../hooks/useApiForm';
import { useUpdatePayeeUpi } from '../../hooks/usePayouts';
import { getPayeeFirstName } from './payoutLabels';

/** `onSaved` receives the updated payout. */
export default function PayeeUpiForm({ payout, submitLabel, onSaved }) {
  const updatePayeeUpi = useUpdatePayeeUpi(payout.id);
  const form = useApiForm({
    defaultValues: { upiId: payout.payeeUpi ?? '' },
    // onSuccess is skipped after an unmount, so closing the sheet mid-save pays nothing.
    onSubmit: ({ upiId }) =>
      updatePayeeUpi.mutateAsync(upiId, { onSuccess: onSaved }),
  });

  return (
    <>
      <FormField
        form={form}
        name="upiId"
        label="UPI ID"
        placeholder="name@okaxis"
        hint={`Ask ${getPayeeFirstName(payout)} to copy it from their UPI app.`}
        icon={AtSign}
        autoComplete="off"
        {...INPUT_TYPES.email}
      />
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
