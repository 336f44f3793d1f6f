import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../theme';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

/** `label` is the accessibility label. `isPlain` omits the gray circle. */
export default function IconButton({
  icon: Icon,
  label,
  color = COLORS.text,
  badgeCount = 0,
  isPlain = false,
  isLoading = false,
  onPress,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.circle, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={isPlain ? 22 : 20} color={color} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
  badge: { position: 'absolute', top: -3, right: -3 },
});
