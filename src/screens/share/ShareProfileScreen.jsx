import Screen from '../../components/common/Screen';

export default function ShareProfileScreen() {
  return <Screen title="ShareProfile" />;
}
