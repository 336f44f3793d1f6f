import Screen from '../../components/common/Screen';

export default function PayoutAccountScreen() {
  return <Screen title="PayoutAccount" />;
}
