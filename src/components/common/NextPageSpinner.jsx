import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../theme';

export default function NextPageSpinner() {
  return (
    <ActivityIndicator
      aria-label="Loading more"
      color={COLORS.teal}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.lg },
});
