import Screen from '../../components/common/Screen';

export default function AwardsScreen() {
  return <Screen title="Awards" />;
}
