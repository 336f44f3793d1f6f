import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useState } from 'react';
import Avatar from '../../components/common/Avatar';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import { usePayouts, usePayoutSummary } from '../../hooks/usePayouts';
import { formatRupees } from '../../utils/currency';
import { formatDate } from '../../utils/dates';
import ExportPayoutsButton from './ExportPayoutsButton';
import OwedPanel from './OwedPanel';
import PayFlowSheets from './PayFlowSheets';
import { describePurpose } from './payoutLabels';
import PayoutRow from './PayoutRow';
import { usePayFlow } from './usePayFlow';

const FILTERS = [
  { value: 'owed', label: 'To pay' },
  { value: 'paid', label: 'Paid' },
];

function describePayout(payout) {
  const purpose = describePurpose(payout);
  return payout.paidAt ? `${formatDate(payout.paidAt)} · ${purpose}` : purpose;
}

export default function PayoutsScreen({ navigation }) {
  const [filter, setFilter] = useState('owed');
  const payoutsQuery = usePayouts(filter);
  const summaryQuery = usePayoutSummary();
  const payFlow = usePayFlow();

  const refetchListAndSummary = () =>
    Promise.all([payoutsQuery.refetch(), summaryQuery.refetch()]);
  const emptyStates = {
    owed: {
      icon: CircleCheck,
      tint: 'green',
      title: 'Nothing to pay',
      message: 'Rewards appear here when a customer refers someone.',
      actionLabel: 'Request referral',
      onAction: () => navigation.navigate('Compose', { type: 'referral' }),
    },
    paid: {
      icon: ReceiptIndianRupee,
      title: 'No payments yet',
      message: 'Each reward that you pay appears here with its receipt.',
      actionLabel: 'See what you owe',
      onAction: () => setFilter('owed'),
    },
  };

  return (
    <Screen
      title="Payouts"
      headerAction={<ExportPayoutsButton />}
      offlineMessage="You're offline. Reconnect to pay."
      toolbar={
        <>
          <OwedPanel summaryQuery={summaryQuery} />
          <SegmentedControl
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <QueryList
        key={filter}
        query={{ ...payoutsQuery, refetch: refetchListAndSummary }}
        emptyState={emptyStates[filter]}
        renderItem={payout => (
          <PayoutRow
            payout={payout}
            payFlow={payFlow}
            leading={<Avatar name={payout.payeeName} />}
            title={`${formatRupees(payout.amount)} · ${payout.payeeName}`}
            subtitle={describePayout(payout)}
          />
        )}
      />
      <PayFlowSheets payFlow={payFlow} />
    </Screen>
  );
}
