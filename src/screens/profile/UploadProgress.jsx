import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import ProgressBar from '../../components/common/ProgressBar';
import { COLORS, SIZES, SPACING } from '../../theme';

export default function UploadProgress({ fraction }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="label" color={COLORS.textInverse}>
        Uploading… {percent}%
      </AppText>
      <ProgressBar
        fraction={fraction}
        color={COLORS.surface}
        trackColor={COLORS.navy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.sm,
  },
});
