import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TINTS } from '../../theme';
import AppText from './AppText';

/** A status pill. `tint` is a key of TINTS. */
export default function Badge({ label, tint = 'gray' }) {
  const { background, foreground } = TINTS[tint];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
