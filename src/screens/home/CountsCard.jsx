import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Touchable from '../../components/common/Touchable';
import { COLORS, SPACING } from '../../theme';
import { formatNumber } from '../../utils/text';
import { useFlexDirection } from './useFlexDirection';

function CountButton({ count, label, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={styles.count}
    >
      <AppText variant="title">{formatNumber(count)}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export default function CountsCard({ summary }) {
  const navigation = useNavigation();
  const flexDirection = useFlexDirection();

  return (
    <Card style={[styles.card, { flexDirection }]}>
      <CountButton
        label="Endorsements"
        count={summary.endorsementCount}
        onPress={() => navigation.navigate('Endorsements')}
      />
      <View style={styles.divider} />
      <CountButton
        label="Open referrals"
        count={summary.openReferralCount}
        onPress={() => navigation.navigate('Referrals', { status: 'open' })}
      />
      <View style={styles.divider} />
      <CountButton
        label="Payouts due"
        count={summary.duePayoutCount}
        onPress={() => navigation.navigate('Payouts')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  divider: { flexBasis: 1, backgroundColor: COLORS.border },
});
