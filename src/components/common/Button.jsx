import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const LABEL_COLORS = {
  outline: COLORS.navy,
  onPanel: COLORS.navy,
  disabled: COLORS.textSecondary,
};

/**
 * @param {object} props
 * @param {string} props.label Also the accessibility label, unless that is given.
 * @param {'primary' | 'navy' | 'success' | 'danger' | 'outline' | 'onPanel'} [props.variant]
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export default function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance] ?? COLORS.textInverse;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[appearance],
        style,
      ]}
    >
      {appearance === 'primary' && (
        <LinearGradient {...GRADIENTS.button} style={styles.overlay} />
      )}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {Icon && <Icon size={isCompact ? 16 : 18} color={color} />}
        <AppText
          variant={variant === 'onPanel' ? 'label' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={color} style={styles.overlay} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  overlay: { position: 'absolute', inset: 0, borderRadius: RADII.button },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },

  primary: { backgroundColor: COLORS.link, ...SHADOWS.button },
  navy: { backgroundColor: COLORS.navy },
  success: { backgroundColor: COLORS.success },
  danger: { backgroundColor: COLORS.danger },
  outline: {
    backgroundColor: COLORS.surface,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
  },
  onPanel: { backgroundColor: COLORS.surface, borderRadius: RADII.pill },
  disabled: { backgroundColor: COLORS.track },
});
