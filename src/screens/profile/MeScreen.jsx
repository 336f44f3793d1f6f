import Screen from '../../components/common/Screen';

export default function MeScreen() {
  return <Screen title="Me" isRoot />;
}
