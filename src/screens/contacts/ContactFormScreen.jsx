import Trash from 'lucide-react-native/icons/trash';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import ContactFields, {
  EMPTY_CONTACT,
} from '../../components/forms/ContactFields';
import { useApiForm } from '../../hooks/useApiForm';
import {
  useContacts,
  useDeleteContact,
  useSaveContact,
} from '../../hooks/useContacts';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatPhone } from '../../utils/phone';

function buildFormValues({ name, phone, email }) {
  return { name, phone: formatPhone(phone), email: email ?? '' };
}

export default function ContactFormScreen({ navigation, route }) {
  const contactId = route.params?.contactId;
  const contact = useContacts().data?.find(({ id }) => id === contactId);
  const saveContact = useSaveContact(contactId);
  const deleteContact = useDeleteContact();
  const deleteSheet = useDisclosure();
  const form = useApiForm({
    values: contact ? buildFormValues(contact) : EMPTY_CONTACT,
    async onSubmit(values) {
      await saveContact.mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={contactId ? 'Edit contact' : 'New contact'}
      headerAction={
        contactId && (
          <IconButton
            icon={Trash}
            label="Delete contact"
            onPress={deleteSheet.open}
          />
        )
      }
      footer={
        <Button
          label="Save contact"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScrollContent>
        <ContactFields form={form} />
      </ScrollContent>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasUnsavedChanges && !deleteSheet.isOpen}
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        title="Delete this contact?"
        message="They leave your saved contacts. Their endorsements, referrals and payouts stay."
        confirmLabel="Delete"
        isLoading={deleteContact.isPending}
        onConfirm={() =>
          deleteContact.mutate(contactId, {
            onSuccess: () => navigation.goBack(),
          })
        }
        onClose={deleteSheet.close}
      />
    </Screen>
  );
}
