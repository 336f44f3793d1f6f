import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import GradientPanel from '../../components/common/GradientPanel';
import Notice from '../../components/common/Notice';
import ProgressBar from '../../components/common/ProgressBar';
import StarRating from '../../components/common/StarRating';
import { COLORS, RADII, SPACING } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';

export default function RatingSummaryPanel({ summary }) {
  if (summary.count === 0) {
    return (
      <Notice
        icon={EyeOff}
        tint="amber"
        message="All your endorsements are hidden, so your public page has no rating."
      />
    );
  }
  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.average}>
        <AppText aria-hidden variant="hero" color={COLORS.textInverse}>
          {summary.average.toFixed(1)}
        </AppText>
        <StarRating isOnPanel rating={summary.average} />
        <AppText variant="detail" color={COLORS.textInverse}>
          {formatNumber(summary.count)} on your page
        </AppText>
      </View>
      <View style={styles.breakdown}>
        {summary.breakdown.map(({ rating, count }) => (
          <RatingBar
            key={rating}
            rating={rating}
            count={count}
            totalCount={summary.count}
          />
        ))}
      </View>
    </GradientPanel>
  );
}

function RatingBar({ rating, count, totalCount }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(rating, 'star')}: ${formatCount(count, 'endorsement')}`}
      style={styles.bar}
    >
      <AppText
        variant="captionStrong"
        color={COLORS.textInverse}
        style={styles.rating}
      >
        {rating}
      </AppText>
      <ProgressBar
        fraction={count / totalCount}
        color={COLORS.star}
        trackColor={COLORS.panelTrack}
        style={styles.track}
      />
      <AppText
        variant="caption"
        color={COLORS.textInverse}
        align="right"
        style={styles.count}
      >
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.card,
  },
  average: { alignItems: 'center', gap: SPACING.xs },
  breakdown: {
    flexGrow: 1,
    flexBasis: 120,
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: COLORS.panelInset,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rating: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6 },
  count: { minWidth: SPACING.xxl },
});
