import Screen from '../../components/common/Screen';

export default function ReferralsScreen() {
  return <Screen title="Referrals" isRoot />;
}
