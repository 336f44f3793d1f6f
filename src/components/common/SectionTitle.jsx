import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import AppText from './AppText';

export default function SectionTitle({ title, action }) {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target use the gaps around the title.
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
});
