import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';

/** Draws `fraction` (0 to 1). It is decorative, so state the figure in text beside it. */
export default function ProgressBar({
  fraction,
  color = COLORS.teal,
  trackColor = COLORS.track,
  style,
}) {
  return (
    <View style={[styles.track, { backgroundColor: trackColor }, style]}>
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
