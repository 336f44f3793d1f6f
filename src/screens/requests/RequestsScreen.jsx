import Screen from '../../components/common/Screen';

export default function RequestsScreen() {
  return <Screen title="Requests" />;
}
