import Notice from '../../components/common/Notice';
import SelectionMark from '../../components/common/SelectionMark';
import Sheet from '../../components/common/Sheet';
import Skeleton from '../../components/common/Skeleton';
import TextButton from '../../components/common/TextButton';
import TemplateCard from '../../components/message/TemplateCard';
import { useTemplates } from '../../hooks/useTemplates';
import { COLORS } from '../../theme';

function TemplateOptions({ type, currentBody, onChoose }) {
  const { data: templates, isLoading, refetch } = useTemplates(type);

  if (isLoading) {
    return <Skeleton />;
  }
  if (!templates) {
    return (
      <Notice
        tint="amber"
        message="Your templates didn't load."
        action={
          <TextButton
            label="Try again"
            color={COLORS.warning}
            onPress={refetch}
          />
        }
      />
    );
  }
  if (templates.length === 0) {
    return (
      <Notice
        message={`You have no ${type} templates. Write a message, then tap Save as template.`}
      />
    );
  }
  const selectedId = templates.find(({ body }) => body === currentBody)?.id;
  return templates.map(template => (
    <TemplateCard
      key={template.id}
      role="radio"
      aria-checked={template.id === selectedId}
      template={template}
      trailing={<SelectionMark isSelected={template.id === selectedId} />}
      onPress={() => onChoose(template)}
    />
  ));
}

export default function TemplateChooserSheet({
  isOpen,
  onClose,
  ...optionsProps
}) {
  return (
    <Sheet title="Choose a template" isOpen={isOpen} onClose={onClose}>
      <TemplateOptions {...optionsProps} />
    </Sheet>
  );
}
