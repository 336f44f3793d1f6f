import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { COLORS, SPACING } from '../../theme';
import AppText from './AppText';

/** A label and its value, on one line of a Card. */
export default function DetailRow({ label, value }) {
  if (useHasLargeText()) {
    return (
      <View accessible>
        <AppText color={COLORS.textSecondary}>{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    );
  }
  return (
    <View accessible style={styles.row}>
      <AppText color={COLORS.textSecondary} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flexShrink: 0, maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
