import { useCallback, useRef, useState } from 'react';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useStartPayout } from '../../hooks/usePayouts';
import { useToast } from '../../hooks/useToast';
import { listWarnings } from './payoutLabels';
import { usePaymentToasts } from './usePaymentToasts';

const DOUBLE_TAP_INTERVAL_MS = 700;
const STEPS_BY_ERROR_CODE = {
  payout_account_not_verified: 'account',
  payouts_not_configured: 'manual',
};

/**
 * The steps between a tap on Pay and the payment; usually there are none. A screen passes the
 * result to each PayButton, and to one PayFlowSheets.
 */
export function usePayFlow() {
  const { hasPayouts } = useCapabilities();
  const startPayout = useStartPayout();
  const watchPayout = usePaymentToasts();
  const showToast = useToast();
  const [step, setStep] = useState(null);
  const lastPressRef = useRef({ payoutId: null, time: 0 });

  const openStep = (name, payout) => setStep({ name, payout });
  const closeStep = useCallback(() => setStep(null), []);

  function handlePayPress(payout) {
    const previousPress = lastPressRef.current;
    // A paid row leaves the list, so the second tap of a double tap can hit the next row.
    if (
      previousPress.payoutId !== payout.id &&
      Date.now() - previousPress.time < DOUBLE_TAP_INTERVAL_MS
    ) {
      return;
    }
    lastPressRef.current = { payoutId: payout.id, time: Date.now() };
    beginPayment(payout);
  }

  function beginPayment(payout) {
    if (!hasPayouts) {
      openStep('manual', payout);
    } else if (!payout.payeeUpi) {
      openStep('upiId', payout);
    } else if (listWarnings(payout).length > 0) {
      openStep('confirm', payout);
    } else {
      sendPayment(payout);
    }
  }

  async function sendPayment(payout) {
    closeStep();
    try {
      await startPayout.mutateAsync(payout);
      watchPayout(payout.id);
    } catch (error) {
      if (error.code in STEPS_BY_ERROR_CODE) {
        openStep(STEPS_BY_ERROR_CODE[error.code], payout);
      } else {
        showToast(error.message, { tone: 'error' });
      }
    }
  }

  return {
    step,
    pendingPayoutId: startPayout.isPending ? startPayout.variables.id : null,
    handlePayPress,
    beginPayment,
    sendPayment,
    openStep,
    closeStep,
  };
}
