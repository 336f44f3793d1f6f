import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import GradientPanel from '../../components/common/GradientPanel';
import { COLORS, SPACING } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatCount } from '../../utils/text';

// The panel does not scroll, so very large text would leave no room for the list.
const TEXT_PROPS = { color: COLORS.textInverse, maxFontSizeMultiplier: 1.3 };

function describeSummary({ owedCount, financialYearPaidAmount }) {
  const paidText = `${formatRupees(financialYearPaidAmount)} paid this financial year`;
  return owedCount > 0
    ? `${formatCount(owedCount, 'payout')} · ${paidText}`
    : paidText;
}

/** Takes its space while loading, so that no Pay button moves under the rep's finger. */
export default function OwedPanel({
  summaryQuery: { data: summary, isLoading },
}) {
  const hasTotals =
    summary?.owedAmount > 0 || summary?.financialYearPaidAmount > 0;
  if (!hasTotals && !isLoading) {
    return null;
  }

  return (
    <GradientPanel accessible style={styles.panel}>
      <AppText {...TEXT_PROPS}>You owe</AppText>
      <AppText variant="hero" {...TEXT_PROPS}>
        {summary ? formatRupees(summary.owedAmount) : '₹ –'}
      </AppText>
      <AppText variant="detail" {...TEXT_PROPS}>
        {summary ? describeSummary(summary) : 'Rewards for your referrers'}
      </AppText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.lg },
});
