import Screen from '../../components/common/Screen';

export default function ComposeScreen() {
  return <Screen title="Compose" />;
}
