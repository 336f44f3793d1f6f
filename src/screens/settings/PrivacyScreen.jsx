import Screen from '../../components/common/Screen';

export default function PrivacyScreen() {
  return <Screen title="Privacy" />;
}
