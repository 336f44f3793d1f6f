import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import { countSmsSegments, requiresUcs2 } from '../../utils/smsSegments';
import { countCharacters, formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';

export default function MessagePreviewSheet({ text, ...sheetProps }) {
  return (
    <Sheet title="Preview" {...sheetProps}>
      <View style={styles.bubble}>
        <AppText color={COLORS.textInverse}>{text}</AppText>
      </View>
      <AppText variant="detail" color={COLORS.textSecondary} align="right">
        {formatCount(countCharacters(text), 'character')} · sent as{' '}
        {formatCount(countSmsSegments(text), 'text')}
      </AppText>
      {requiresUcs2(text) && (
        <Notice
          tint="amber"
          message="With ₹, emoji or an Indian script, one text holds 70 characters instead of 160."
        />
      )}
      <Notice message="Each person gets their own link. It works once, for 30 days." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginLeft: SPACING.xxxl,
    padding: SPACING.card,
    borderRadius: RADII.panel,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: COLORS.navy,
  },
});
