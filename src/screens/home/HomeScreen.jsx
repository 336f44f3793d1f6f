import Screen from '../../components/common/Screen';

export default function HomeScreen() {
  return <Screen title="Home" isRoot />;
}
