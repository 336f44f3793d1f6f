import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import { COLORS, RADII, SPACING } from '../../theme';
import { formatPhone } from '../../utils/phone';
import { REFERRAL_STATUSES } from './referralStatuses';
import StatusActions from './StatusActions';

export default function LeadCard({ referral }) {
  const { label, tint } = REFERRAL_STATUSES[referral.status];

  return (
    <Card>
      <View style={styles.leadRow}>
        <Avatar name={referral.leadName} size={52} />
        <View style={styles.details}>
          <View style={styles.text}>
            <AppText variant="heading">{referral.leadName}</AppText>
            <AppText selectable variant="detail" color={COLORS.textSecondary}>
              {formatPhone(referral.leadPhone)}
            </AppText>
          </View>
          <Badge label={label} tint={tint} />
        </View>
      </View>
      {Boolean(referral.note) && (
        <View style={styles.note}>
          <AppText selectable>{referral.note}</AppText>
        </View>
      )}
      <StatusActions referral={referral} />
    </Card>
  );
}

const styles = StyleSheet.create({
  leadRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The badge moves under a name that needs the whole line.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: { maxWidth: '100%' },
  note: {
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: COLORS.background,
  },
});
