import Screen from '../../components/common/Screen';

export default function TemplatesScreen() {
  return <Screen title="Templates" />;
}
