import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import { usePayoutAccount } from '../../hooks/usePayoutAccount';
import ManualPaymentRow from './ManualPaymentRow';

/** The ways to pay for a rep who has no verified payout account. */
export default function PaymentOptions({ onPayManually, onClose }) {
  const navigation = useNavigation();
  const account = usePayoutAccount().data;

  function openPayoutAccount() {
    onClose();
    navigation.navigate('PayoutAccount');
  }

  return (
    <RowGroup>
      <ListRow
        hasChevron
        leading={<IconTile icon={Landmark} />}
        title={account ? 'Check your payout account' : 'Link a payout account'}
        subtitle={
          account
            ? `${account.label} isn't verified`
            : 'Set it up once, then pay in one tap'
        }
        onPress={openPayoutAccount}
      />
      <ManualPaymentRow onPress={onPayManually} />
    </RowGroup>
  );
}
