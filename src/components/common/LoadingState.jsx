import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import AppText from './AppText';
import Skeleton from './Skeleton';

const SLOW_RESPONSE_MS = 2500;

export default function LoadingState({ shape }) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.container}
    >
      {isSlow && (
        <View style={styles.spinnerRow}>
          <ActivityIndicator aria-hidden color={COLORS.teal} />
          <AppText variant="detail" color={COLORS.textSecondary}>
            Still loading…
          </AppText>
        </View>
      )}
      <Skeleton shape={shape} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    overflow: 'hidden',
  },
  spinnerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
