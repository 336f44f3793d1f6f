import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * `trailing` is part of the row, such as a badge. `action` is a control of its own beside the
 * row, because a screen reader cannot reach a button inside a button.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor = COLORS.textSecondary,
  trailing,
  action,
  onPress,
  hasChevron = false,
  isCompact = false,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, style]}>
      <Container
        onPress={onPress}
        style={[styles.content, isCompact && styles.compact]}
        {...containerProps}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="detail" color={subtitleColor} numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
        {hasChevron && <ChevronRight size={18} color={COLORS.icon} />}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
  },
  content: {
    flex: 1,
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: 48, paddingVertical: SPACING.xs },
  text: { flex: 1, gap: 1, paddingVertical: SPACING.xs },
});
