import AtSign from 'lucide-react-native/icons/at-sign';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import Button from '../../components/common/Button';
import FormField from '../../components/common/FormField';
import Notice from '../../components/common/Notice';
import SectionTitle from '../../components/common/SectionTitle';
import SegmentedControl from '../../components/common/SegmentedControl';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import { useApiForm } from '../../hooks/useApiForm';
import { useLinkPayoutAccount } from '../../hooks/usePayoutAccount';
import { useToast } from '../../hooks/useToast';

const KINDS = [
  { value: 'upi', label: 'UPI ID' },
  { value: 'bank', label: 'Bank account' },
];
const EMPTY_VALUES = { upiId: '', holderName: '', accountNumber: '', ifsc: '' };

function BankFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="holderName"
        label="Name on the account"
        nextField="accountNumber"
        autoComplete="name"
        {...INPUT_TYPES.name}
      />
      <FormField
        form={form}
        name="accountNumber"
        label="Account number"
        nextField="ifsc"
        autoComplete="off"
        {...INPUT_TYPES.number}
      />
      <FormField
        form={form}
        name="ifsc"
        label="IFSC"
        placeholder="HDFC0001234"
        hint="It's on your cheque book and in your bank's app."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

/** Links an account, which replaces `currentAccount` if there is one. */
export default function PayoutAccountForm({ currentAccount, onClose }) {
  const [kind, setKind] = useState(currentAccount?.kind ?? 'upi');
  const linkAccount = useLinkPayoutAccount();
  const showToast = useToast();
  const form = useApiForm({
    defaultValues: EMPTY_VALUES,
    async onSubmit({ upiId, ...bankFields }) {
      const { status } = await linkAccount.mutateAsync(
        kind === 'upi' ? { upiId } : bankFields,
      );
      if (status === 'verified') {
        showToast('Payout account linked');
      }
      onClose();
    },
  });

  return (
    <>
      <SectionTitle title="Which account pays your referrers?" />
      <SegmentedControl options={KINDS} value={kind} onChange={setKind} />
      {kind === 'upi' ? (
        <FormField
          form={form}
          name="upiId"
          label="Your UPI ID"
          placeholder="name@okaxis"
          icon={AtSign}
          autoComplete="off"
          {...INPUT_TYPES.email}
        />
      ) : (
        <BankFields form={form} />
      )}
      <Notice
        icon={ShieldCheck}
        message="Money moves only when you tap Pay. Saakh never holds it, and doesn't store your full account details."
      />
      <Button
        label="Link account"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      {currentAccount && (
        <Button
          label="Keep current account"
          variant="outline"
          onPress={onClose}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}
