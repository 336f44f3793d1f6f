import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import TemplateTitleField from '../../components/forms/TemplateTitleField';
import MessageCard from '../../components/message/MessageCard';
import MessageInput from '../../components/message/MessageInput';
import { useApiForm } from '../../hooks/useApiForm';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useDeleteTemplate,
  useSaveTemplate,
  useTemplates,
} from '../../hooks/useTemplates';
import { parseRequestType, REQUEST_TYPE_LABELS } from '../../utils/requests';

export default function TemplateFormScreen({ navigation, route }) {
  const templateId = route.params?.templateId;
  const template = useTemplates().data?.find(({ id }) => id === templateId);
  const type = template?.type ?? parseRequestType(route.params?.type);
  const saveTemplate = useSaveTemplate(templateId);
  const deleteTemplate = useDeleteTemplate();
  const deleteSheet = useDisclosure();
  const form = useApiForm({
    values: { title: template?.title ?? '', body: template?.body ?? '' },
    async onSubmit(values) {
      await saveTemplate.mutateAsync({ ...values, type });
      navigation.goBack();
    },
  });
  const body = useController({ control: form.control, name: 'body' });

  return (
    <Screen
      title={templateId ? 'Edit template' : 'New template'}
      headerAction={
        templateId && (
          <IconButton
            icon={Trash}
            label="Delete template"
            onPress={deleteSheet.open}
          />
        )
      }
      footer={
        <Button
          label="Save template"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScrollContent>
        <TemplateTitleField form={form} nextField="body" />
        <SectionTitle title={`${REQUEST_TYPE_LABELS[type]} message`} />
        <MessageCard body={body.field.value}>
          <MessageInput
            ref={body.field.ref}
            value={body.field.value}
            error={body.fieldState.error?.message}
            onChangeText={body.field.onChange}
          />
        </MessageCard>
        <Notice message="Every message needs {link}, which opens your form. Add {first_name} to greet each person by name." />
      </ScrollContent>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasUnsavedChanges && !deleteSheet.isOpen}
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        title="Delete this template?"
        message="Its text will be gone. Requests that you've already sent don't change."
        confirmLabel="Delete"
        isLoading={deleteTemplate.isPending}
        onConfirm={() =>
          deleteTemplate.mutate(templateId, {
            onSuccess: () => navigation.goBack(),
          })
        }
        onClose={deleteSheet.close}
      />
    </Screen>
  );
}
