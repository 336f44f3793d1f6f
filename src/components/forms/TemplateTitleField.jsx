import FormField from '../common/FormField';

const MAX_TITLE_LENGTH = 60;

export default function TemplateTitleField(fieldProps) {
  return (
    <FormField
      name="title"
      label="Template name"
      placeholder="After an installation"
      autoComplete="off"
      characterLimit={MAX_TITLE_LENGTH}
      {...fieldProps}
    />
  );
}
