import { StyleSheet, Text } from 'react-native';
import { FONTS, SPACING, TINTS } from '../../theme';
import { splitAtPlaceholders } from '../../utils/placeholders';
import AppText from '../common/AppText';

// Nested text takes no padding on a phone, so narrow no-break spaces provide it.
const PADDING = '\u202f';

/** A request's text, with its placeholders highlighted. */
export default function PlaceholderText({ body, ...textProps }) {
  return (
    <AppText {...textProps}>
      {splitAtPlaceholders(body).map(({ text, isPlaceholder }, index) =>
        isPlaceholder ? (
          <Text key={index} style={styles.placeholder}>
            {PADDING + text + PADDING}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    fontFamily: FONTS.semiBold,
    color: TINTS.teal.foreground,
    borderRadius: SPACING.xs,
    backgroundColor: TINTS.teal.background,
  },
});
