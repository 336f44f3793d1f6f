import Screen from '../../components/common/Screen';

export default function ProfileSetupScreen() {
  return <Screen title="ProfileSetup" isRoot />;
}
