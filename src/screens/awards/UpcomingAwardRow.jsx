import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import ProgressBar from '../../components/common/ProgressBar';
import { COLORS, SPACING } from '../../theme';
import { formatAwardProgress } from '../../utils/awards';
import Medal from './Medal';

export default function UpcomingAwardRow({ award }) {
  return (
    <View accessible style={styles.row}>
      <Medal award={award} size={60} />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{award.name}</AppText>
        <AppText variant="detail" color={COLORS.textSecondary}>
          {award.description}
        </AppText>
        <View style={styles.progress}>
          <ProgressBar
            fraction={award.progress / award.threshold}
            style={styles.fill}
          />
          <AppText variant="captionStrong" color={COLORS.textLabel}>
            {formatAwardProgress(award)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.card,
  },
  fill: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
});
