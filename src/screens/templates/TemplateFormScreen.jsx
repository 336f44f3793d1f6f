import Screen from '../../components/common/Screen';

export default function TemplateFormScreen() {
  return <Screen title="TemplateForm" />;
}
