import Screen from '../../components/common/Screen';

export default function EndorsementsScreen() {
  return <Screen title="Endorsements" />;
}
