import { Text } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../theme';

// Large styles grow less than body text, as they do in both operating systems.
const MAX_FONT_SCALES = { hero: 1.3, display: 1.4, title: 1.6, header: 1.7 };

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
