import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Notice from '../../components/common/Notice';
import { listWarnings } from './payoutLabels';

export default function PayoutWarnings({ payout }) {
  return listWarnings(payout).map(message => (
    <Notice key={message} icon={TriangleAlert} tint="amber" message={message} />
  ));
}
