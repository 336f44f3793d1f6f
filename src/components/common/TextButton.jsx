import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A link-styled action, such as "See all", with a full-size touch target. */
export default function TextButton({
  label,
  accessibilityLabel = label,
  color = COLORS.link,
  isDisabled = false,
  onPress,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <AppText
        variant="label"
        color={isDisabled ? COLORS.textSecondary : color}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
