import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { COLORS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * `trailing` is part of the row, such as a badge. `action` is a control of its own beside the
 * row, because a screen reader cannot reach a button inside a button. With large text, both move
 * under the title.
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
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, hasLargeText && styles.stacked, style]}>
      <Container
        onPress={onPress}
        style={[styles.content, isCompact && styles.compact]}
        {...containerProps}
      >
        {leading}
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={hasLargeText ? undefined : 2}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="detail"
              color={subtitleColor}
              numberOfLines={hasLargeText ? undefined : 3}
            >
              {subtitle}
            </AppText>
          )}
          {hasLargeText && (
            <View style={styles.stackedTrailing}>{trailing}</View>
          )}
        </View>
        {!hasLargeText && trailing}
        {hasChevron && <ChevronRight size={18} color={COLORS.icon} />}
      </Container>
      {action && (
        <View style={hasLargeText && styles.stackedAction}>{action}</View>
      )}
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
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stackedTrailing: { alignItems: 'flex-start' },
  stackedAction: { paddingBottom: SPACING.md },
  compact: { minHeight: 48, paddingVertical: SPACING.xs },
  text: { flex: 1, gap: 1, paddingVertical: SPACING.xs },
});
