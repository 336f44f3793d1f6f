import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, TINTS } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A small pill button, with a full-size touch target. */
export default function Chip({
  label,
  accessibilityLabel,
  icon: Icon,
  onPress,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.pill}>
        <AppText variant="label" color={TINTS.teal.foreground}>
          {label}
        </AppText>
        <Icon size={14} color={TINTS.teal.foreground} strokeWidth={2.5} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: TINTS.teal.background,
  },
});
