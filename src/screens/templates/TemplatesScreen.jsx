import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import IconButton from '../../components/common/IconButton';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import TemplateCard from '../../components/message/TemplateCard';
import { useTemplates } from '../../hooks/useTemplates';
import { COLORS } from '../../theme';
import { REQUEST_TYPE_OPTIONS } from '../../utils/requests';

export default function TemplatesScreen({ navigation }) {
  const [type, setType] = useState('endorsement');
  const templatesQuery = useTemplates(type);
  const openForm = templateId =>
    navigation.navigate('TemplateForm', { type, templateId });

  return (
    <Screen
      title="Templates"
      headerAction={
        <IconButton icon={Plus} label="Add template" onPress={openForm} />
      }
      toolbar={
        <SegmentedControl
          options={REQUEST_TYPE_OPTIONS}
          value={type}
          onChange={setType}
        />
      }
    >
      <QueryList
        layout="cards"
        query={templatesQuery}
        emptyState={{
          icon: FileText,
          title: `No ${type} templates`,
          message: 'Write your request once, and reuse it.',
          actionLabel: 'Write a template',
          onAction: openForm,
        }}
        renderItem={template => (
          <TemplateCard
            template={template}
            trailing={<ChevronRight size={18} color={COLORS.icon} />}
            onPress={() => openForm(template.id)}
          />
        )}
      />
    </Screen>
  );
}
