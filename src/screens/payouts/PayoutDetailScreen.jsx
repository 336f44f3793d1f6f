import Screen from '../../components/common/Screen';

export default function PayoutDetailScreen() {
  return <Screen title="PayoutDetail" />;
}
