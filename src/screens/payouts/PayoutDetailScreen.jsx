import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef } from 'react';
import Button from '../../components/common/Button';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import ShareButton from '../../components/common/ShareButton';
import { useAdapters } from '../../context/AdaptersContext';
import { usePayout, useRestorePayout } from '../../hooks/usePayouts';
import AttemptHistory from './AttemptHistory';
import PayButton from './PayButton';
import PayFlowSheets from './PayFlowSheets';
import PayoutActions from './PayoutActions';
import { isPayable } from './payoutLabels';
import PayoutReceipt from './PayoutReceipt';
import PayoutStatusNotice from './PayoutStatusNotice';
import { usePayFlow } from './usePayFlow';

export default function PayoutDetailScreen({ route }) {
  const payoutQuery = usePayout(route.params.payoutId);
  const payout = payoutQuery.data;
  const payFlow = usePayFlow();
  const restorePayout = useRestorePayout();
  const receiptRef = useRef(null);
  const { share } = useAdapters();
  const shareReceipt = () =>
    share.shareView(receiptRef, { fileName: 'saakh-receipt.png' });

  function renderMainAction() {
    if (isPayable(payout)) {
      return <PayButton payout={payout} payFlow={payFlow} />;
    }
    if (payout.status === 'paid') {
      return (
        <ShareButton
          label="Share receipt"
          icon={Share2}
          onShare={shareReceipt}
        />
      );
    }
    if (payout.status === 'cancelled' && !payout.isSaleUndone) {
      return (
        <Button
          label="Restore payout"
          icon={Undo2}
          variant="outline"
          isLoading={restorePayout.isPending}
          onPress={() => restorePayout.mutate(payout.id)}
        />
      );
    }
    return null;
  }

  return (
    <Screen title="Payout" footer={payout && renderMainAction()}>
      <QueryView query={payoutQuery} skeleton="panel">
        {() => (
          <ScrollContent onRefresh={payoutQuery.refetch}>
            <PayoutReceipt ref={receiptRef} payout={payout} />
            <PayoutStatusNotice payout={payout} />
            <PayoutActions
              payout={payout}
              onPayManually={() => payFlow.openStep('manual', payout)}
            />
            <AttemptHistory attempts={payout.attempts} />
          </ScrollContent>
        )}
      </QueryView>
      <PayFlowSheets payFlow={payFlow} />
    </Screen>
  );
}
