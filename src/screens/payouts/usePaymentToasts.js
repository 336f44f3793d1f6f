import { useEffect, useState } from 'react';
import { usePayout } from '../../hooks/usePayouts';
import { useToast } from '../../hooks/useToast';
import { formatRupees } from '../../utils/currency';
import { getPayeeFirstName } from './payoutLabels';

function buildToast(payout) {
  const amount = formatRupees(payout.amount);
  const firstName = getPayeeFirstName(payout);
  return {
    processing: { message: `Sending ${amount} to ${firstName}`, tone: 'info' },
    paid: { message: `Paid ${amount} to ${firstName}`, tone: 'success' },
    failed: { message: `${amount} didn't reach ${firstName}`, tone: 'error' },
  }[payout.status];
}

/** Returns `watchPayout(payoutId)`, which shows each status of that payout until it settles. */
export function usePaymentToasts() {
  const [payoutId, setPayoutId] = useState(null);
  const payout = usePayout(payoutId).data;
  const showToast = useToast();

  useEffect(() => {
    const toast = payout && buildToast(payout);
    if (!toast) {
      return;
    }
    showToast(toast.message, { tone: toast.tone });
    if (payout.status !== 'processing') {
      setPayoutId(null);
    }
  }, [payout, showToast]);

  return setPayoutId;
}
