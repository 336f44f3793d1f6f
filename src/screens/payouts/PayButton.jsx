import Button from '../../components/common/Button';
import { useIsOnline } from '../../hooks/useConnectivity';
import { formatRupees } from '../../utils/currency';

/** Pay for a due `payout`, or Retry for a failed one. `isCompact` omits the amount. */
export default function PayButton({ payout, payFlow, isCompact = false }) {
  if (!useIsOnline()) {
    return <Button isDisabled isCompact={isCompact} label="Offline" />;
  }

  const isRetry = payout.status === 'failed';
  const verb = isRetry ? 'Retry' : 'Pay';
  const fullLabel = `${verb} ${formatRupees(payout.amount)}`;
  return (
    <Button
      label={isCompact ? verb : fullLabel}
      accessibilityLabel={`${fullLabel} to ${payout.payeeName}`}
      variant={isRetry && isCompact ? 'outline' : 'primary'}
      isCompact={isCompact}
      isLoading={payFlow.pendingPayoutId === payout.id}
      onPress={() => payFlow.handlePayPress(payout)}
    />
  );
}
