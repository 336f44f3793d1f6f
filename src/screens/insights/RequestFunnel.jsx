import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ProgressBar from '../../components/common/ProgressBar';
import SectionTitle from '../../components/common/SectionTitle';
import { COLORS, SPACING } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';

const STAGES = [
  { field: 'requestCount', label: 'Referral requests', color: COLORS.icon },
  { field: 'openedCount', label: 'Opened', color: COLORS.teal },
  { field: 'referralCount', label: 'Referrals', color: COLORS.accent },
  { field: 'saleCount', label: 'Sales', color: COLORS.navy },
];

function FunnelStage({ label, color, count, requestCount }) {
  const fraction = count / requestCount;
  const percentage = `${Math.round(fraction * 100)}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${count}, ${percentage}`}
      style={styles.stage}
    >
      <View style={styles.figures}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="detail" color={COLORS.textSecondary}>
          {percentage}
        </AppText>
        <AppText variant="heading" align="right" style={styles.count}>
          {formatNumber(count)}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

export default function RequestFunnel({ insights }) {
  const { funnel } = insights;
  const otherReferralCount = insights.referralCount - funnel.referralCount;

  return (
    <>
      <SectionTitle title="From request to sale" />
      <Card>
        {STAGES.map(({ field, label, color }) => (
          <FunnelStage
            key={field}
            label={label}
            color={color}
            count={funnel[field]}
            requestCount={funnel.requestCount}
          />
        ))}
        {otherReferralCount > 0 && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            Plus {formatCount(otherReferralCount, 'referral')} added by hand, or
            sent from a referrer's page or an older request.
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACING.xs },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
  count: { minWidth: SPACING.xxl },
});
