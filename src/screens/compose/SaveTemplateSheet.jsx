import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import TemplateTitleField from '../../components/forms/TemplateTitleField';
import { useApiForm } from '../../hooks/useApiForm';
import { useSaveTemplate } from '../../hooks/useTemplates';

function TitleForm({ type, body, onSaved }) {
  const saveTemplate = useSaveTemplate();
  const form = useApiForm({
    defaultValues: { title: '' },
    async onSubmit({ title }) {
      await saveTemplate.mutateAsync({ type, title, body });
      onSaved();
    },
  });

  return (
    <>
      <TemplateTitleField form={form} />
      <Button
        label="Save template"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export default function SaveTemplateSheet({ type, body, ...sheetProps }) {
  return (
    <Sheet title="Save as template" {...sheetProps}>
      <TitleForm type={type} body={body} onSaved={sheetProps.onClose} />
    </Sheet>
  );
}
