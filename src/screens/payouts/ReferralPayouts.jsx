import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import { formatRupees } from '../../utils/currency';
import { formatDate } from '../../utils/dates';
import { shortenName } from '../../utils/names';
import { getRewards } from '../../utils/offers';
import PayFlowSheets from './PayFlowSheets';
import { PAYOUT_STATUSES } from './payoutLabels';
import PayoutRow from './PayoutRow';
import { usePayFlow } from './usePayFlow';

const KIND_ICONS = { referral: UserPlus, sale: ShoppingBag };

function describeProgress({ status, payeeUpi, paidAt, isSaleUndone }) {
  switch (status) {
    case 'processing':
      return `To ${payeeUpi}`;
    case 'paid':
      return `Paid on ${formatDate(paidAt)}`;
    case 'cancelled':
      return isSaleUndone ? 'The sale was undone' : 'You cancelled this';
    default:
      return `Due · ${payeeUpi ?? 'no UPI ID yet'}`;
  }
}

/** @param {{referral: import('../../api/schema').ReferralDetailOutput}} props */
export default function ReferralPayouts({ referral }) {
  const payFlow = usePayFlow();
  const { payouts, referrerName } = referral;
  const { saleReward } = getRewards(referral.offerSnapshot);
  const isSaleRewardPending =
    saleReward > 0 && !payouts.some(({ kind }) => kind === 'sale');
  if (payouts.length === 0 && !isSaleRewardPending) {
    return null;
  }

  return (
    <>
      <SectionTitle title={`Payouts to ${shortenName(referrerName)}`} />
      <RowGroup>
        {payouts.map(payout => (
          <PayoutRow
            key={payout.id}
            payout={payout}
            payFlow={payFlow}
            leading={
              <IconTile
                icon={KIND_ICONS[payout.kind]}
                tint={PAYOUT_STATUSES[payout.status].tint}
              />
            }
            title={`${formatRupees(payout.amount)} for the ${payout.kind}`}
            subtitle={describeProgress(payout)}
          />
        ))}
        {isSaleRewardPending && (
          <ListRow
            leading={<IconTile icon={KIND_ICONS.sale} tint="gray" />}
            title={`${formatRupees(saleReward)} for the sale`}
            subtitle={
              referral.status === 'lost'
                ? 'Not due, as there was no sale'
                : 'Due once you mark this sold'
            }
          />
        )}
      </RowGroup>
      <PayFlowSheets payFlow={payFlow} />
    </>
  );
}
