import Screen from '../../components/common/Screen';

export default function PayoutsScreen() {
  return <Screen title="Payouts" />;
}
