import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import Divider from '../../components/common/Divider';
import GradientPanel from '../../components/common/GradientPanel';
import IconTile from '../../components/common/IconTile';
import { COLORS, SPACING } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatTime } from '../../utils/dates';
import { describePurpose, PAYOUT_STATUSES } from './payoutLabels';

const HEADLINES = {
  due: 'Due to',
  processing: 'On its way to',
  paid: 'Paid to',
  failed: "Didn't reach",
  cancelled: 'Cancelled payout to',
};
const METHOD_LABELS = {
  provider: 'UPI, through Saakh',
  upi_app: 'UPI app',
  cash: 'Cash',
};

// A receipt outlives the current year, so its date always includes the year.
const formatTimestamp = date =>
  `${format(date, 'd MMM yyyy')}, ${formatTime(date)}`;

/** The facts of `payout`. `ref` is the view to capture when the rep shares the receipt. */
export default function PayoutReceipt({ payout, ref }) {
  const { status, method, payeeUpi, providerRef } = payout;
  const { icon, tint } = PAYOUT_STATUSES[status];

  return (
    <Card ref={ref} collapsable={false} style={styles.card}>
      <GradientPanel accessible style={styles.panel}>
        <IconTile icon={icon} tint={tint} size={44} />
        <AppText
          variant="hero"
          color={COLORS.textInverse}
          maxFontSizeMultiplier={1.4}
          style={styles.amount}
        >
          {formatRupees(payout.amount)}
        </AppText>
        <AppText variant="bodyStrong" color={COLORS.textInverse} align="center">
          {HEADLINES[status]} {payout.payeeName}
        </AppText>
      </GradientPanel>
      <View style={styles.details}>
        <DetailRow label="For" value={describePurpose(payout)} />
        {payeeUpi !== null && method !== 'cash' && (
          <DetailRow label="UPI ID" value={payeeUpi} />
        )}
        {status === 'paid' ? (
          <>
            <DetailRow label="Paid by" value={payout.payerName} />
            <DetailRow label="Paid on" value={formatTimestamp(payout.paidAt)} />
            <DetailRow label="Method" value={METHOD_LABELS[method]} />
            {providerRef !== null && (
              <DetailRow label="Reference" value={providerRef} />
            )}
            <Divider />
            <AppText
              variant="caption"
              color={COLORS.textSecondary}
              align="center"
            >
              Saakh receipt ·{' '}
              {method === 'provider'
                ? 'Confirmed by the bank'
                : 'Recorded by the payer'}
            </AppText>
          </>
        ) : (
          <DetailRow
            label="Earned on"
            value={formatTimestamp(payout.createdAt)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  panel: { alignItems: 'center', borderRadius: 0 },
  amount: { marginTop: SPACING.sm },
  details: { gap: SPACING.md, padding: SPACING.card },
});
