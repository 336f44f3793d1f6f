import Screen from '../../components/common/Screen';

export default function ShareEndorsementScreen() {
  return <Screen title="ShareEndorsement" />;
}
