import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import ContactFields, {
  EMPTY_CONTACT,
} from '../../components/forms/ContactFields';
import { useApiForm } from '../../hooks/useApiForm';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSaveContact } from '../../hooks/useContacts';
import { normalizePhone } from '../../utils/phone';

function ContactForm({ onSaved }) {
  const isOnline = useIsOnline();
  const saveContact = useSaveContact();
  const form = useApiForm({
    defaultValues: EMPTY_CONTACT,
    onSubmit: isOnline ? saveAndSelect : selectWithoutSaving,
  });

  async function saveAndSelect(values) {
    onSaved(await saveContact.mutateAsync(values));
  }

  // The server saves each recipient as a contact once the queued batch reaches it.
  function selectWithoutSaving(values) {
    const phone = normalizePhone(values.phone);
    if (phone) {
      onSaved({ name: values.name.trim(), phone });
    } else {
      form.setError('phone', {
        message: 'Enter one full phone number, like 98765 43210.',
      });
    }
  }

  return (
    <>
      <ContactFields form={form} hasEmail={isOnline} />
      <Button
        label={isOnline ? 'Save and select' : 'Add to this request'}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export default function AddContactSheet({ onSaved, ...sheetProps }) {
  return (
    <Sheet title="Add contact" {...sheetProps}>
      <ContactForm onSaved={onSaved} />
    </Sheet>
  );
}
