import Screen from '../../components/common/Screen';

export default function PasskeysScreen() {
  return <Screen title="Passkeys" />;
}
