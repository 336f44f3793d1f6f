import Screen from '../../components/common/Screen';

export default function RequestQrCodeScreen() {
  return <Screen title="RequestQrCode" />;
}
