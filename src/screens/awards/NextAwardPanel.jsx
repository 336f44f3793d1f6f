import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import GradientPanel from '../../components/common/GradientPanel';
import ProgressBar from '../../components/common/ProgressBar';
import { COLORS, SPACING } from '../../theme';
import { formatAwardProgress } from '../../utils/awards';
import { formatNumber } from '../../utils/text';
import Medal from './Medal';

export default function NextAwardPanel({ award }) {
  const remainingCount = award.threshold - award.progress;
  return (
    <GradientPanel accessible style={styles.panel}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="detail" color={COLORS.textInverse}>
            Your next award
          </AppText>
          <AppText variant="header" color={COLORS.textInverse}>
            {award.name}
          </AppText>
          <AppText variant="detail" color={COLORS.textInverse}>
            {award.description}
          </AppText>
        </View>
        <Medal award={award} size={76} />
      </View>
      <ProgressBar
        fraction={award.progress / award.threshold}
        color={COLORS.star}
        trackColor={COLORS.panelTrack}
      />
      <View style={styles.figures}>
        <AppText variant="label" color={COLORS.textInverse}>
          {formatAwardProgress(award)}
        </AppText>
        <AppText variant="detail" color={COLORS.textInverse}>
          {remainingCount > 0
            ? `· ${formatNumber(remainingCount)} to go`
            : '· On its way'}
        </AppText>
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', gap: SPACING.xs, marginTop: -SPACING.xs },
});
