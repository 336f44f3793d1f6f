import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TINTS } from '../../theme';
import AppText from './AppText';
import Button from './Button';

// The gray tint's own background is invisible on a screen's background.
const ILLUSTRATION_TINTS = {
  ...TINTS,
  gray: { ...TINTS.gray, background: COLORS.border },
};

/** An illustration, a sentence and an optional action, centered in the available space. */
export default function StateMessage({
  icon: Icon,
  tint = 'teal',
  title,
  message,
  actionLabel,
  onAction,
}) {
  const { background, foreground } = ILLUSTRATION_TINTS[tint];
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.outerCircle, { backgroundColor: background }]} />
        <View style={[styles.innerCircle, { backgroundColor: background }]}>
          <Icon size={38} color={foreground} />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        {message}
      </AppText>
      {actionLabel && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  illustration: { marginBottom: SPACING.lg, padding: 22 },
  outerCircle: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    opacity: 0.45,
  },
  innerCircle: { padding: 25, borderRadius: RADII.pill },
  action: { marginTop: SPACING.lg },
});
