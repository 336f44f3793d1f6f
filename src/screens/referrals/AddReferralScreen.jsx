import Screen from '../../components/common/Screen';

export default function AddReferralScreen() {
  return <Screen title="AddReferral" />;
}
