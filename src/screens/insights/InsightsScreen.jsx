import Screen from '../../components/common/Screen';

export default function InsightsScreen() {
  return <Screen title="Insights" />;
}
