import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII, SPACING } from '../../theme';

export default function GradientPanel({ children, style, ...viewProps }) {
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <LinearGradient {...GRADIENTS.panel} style={styles.backdrop}>
        <View style={styles.ring} />
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACING.xl,
    borderRadius: RADII.panel,
    backgroundColor: COLORS.navy,
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -42,
    right: -38,
    width: 176,
    height: 176,
    borderRadius: 88,
    borderWidth: 22,
    borderColor: COLORS.panelRing,
  },
});
