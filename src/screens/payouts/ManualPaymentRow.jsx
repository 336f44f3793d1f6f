import HandCoins from 'lucide-react-native/icons/hand-coins';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';

export default function ManualPaymentRow({ onPress }) {
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={HandCoins} tint="green" />}
      title="Pay it yourself"
      subtitle="Use your UPI app or cash, then record it"
      onPress={onPress}
    />
  );
}
