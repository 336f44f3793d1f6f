import Screen from '../../components/common/Screen';

export default function ReferralDetailScreen() {
  return <Screen title="ReferralDetail" />;
}
