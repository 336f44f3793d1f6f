import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import { COLORS, SPACING, TINTS } from '../../theme';
import { formatRupees } from '../../utils/currency';
import { formatDate, formatRelativeTime } from '../../utils/dates';
import { describeFollowUp } from '../../utils/followUps';
import { REFERRAL_STATUSES } from './referralStatuses';

const PAYOUT_TOTALS = [
  { field: 'dueAmount', label: 'due', color: COLORS.warning },
  {
    field: 'processingAmount',
    label: 'processing',
    color: TINTS.blue.foreground,
  },
  { field: 'paidAmount', label: 'paid', color: COLORS.success },
];

function describeTiming({ status, soldAt, followUpAt, createdAt }) {
  if (soldAt) {
    return `Sold on ${formatDate(soldAt)}`;
  }
  return followUpAt && REFERRAL_STATUSES[status].isOpen
    ? describeFollowUp(followUpAt)
    : formatRelativeTime(createdAt);
}

/** Shows the total that most needs the rep's attention. */
function PayoutTotal({ referral }) {
  const total = PAYOUT_TOTALS.find(({ field }) => referral[field] > 0);
  if (!total) {
    return null;
  }
  return (
    <AppText variant="bodyStrong" color={total.color}>
      {formatRupees(referral[total.field])} {total.label}
    </AppText>
  );
}

/** @param {{referral: import('../../api/schema').ReferralSummaryOutput, onPress: Function}} props */
export default function ReferralCard({ referral, onPress }) {
  const { label, tint } = REFERRAL_STATUSES[referral.status];

  return (
    <Card onPress={onPress}>
      <View style={styles.leadRow}>
        <Avatar name={referral.leadName} size={42} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {referral.leadName}
          </AppText>
          <AppText
            variant="detail"
            color={COLORS.textSecondary}
            numberOfLines={2}
          >
            Referred by {referral.referrerName}
          </AppText>
        </View>
        <Badge label={label} tint={tint} />
      </View>
      <Divider />
      <View style={styles.footer}>
        <AppText
          variant="detail"
          color={COLORS.textSecondary}
          style={styles.timing}
        >
          {describeTiming(referral)}
        </AppText>
        {referral.hasWarning && (
          <View role="img" aria-label="Has a warning">
            <TriangleAlert size={16} color={COLORS.warning} />
          </View>
        )}
        <PayoutTotal referral={referral} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  leadRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  timing: { flexGrow: 1 },
  text: { flex: 1 },
});
