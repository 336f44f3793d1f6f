import Screen from '../../components/common/Screen';

export default function BatchResultsScreen() {
  return <Screen title="BatchResults" />;
}
