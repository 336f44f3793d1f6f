import { Text } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../theme';

/** `variant` is a key of TYPOGRAPHY. */
export default function AppText({
  variant = 'body',
  color = COLORS.text,
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
