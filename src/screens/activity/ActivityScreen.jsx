import Screen from '../../components/common/Screen';

export default function ActivityScreen() {
  return <Screen title="Activity" />;
}
