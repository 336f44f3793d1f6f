import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import AppText from './AppText';
import Touchable from './Touchable';

/** A dated row of Inbox or Activity. `unreadLabel` and `unreadMark` are set while it is unread. */
export default function FeedRow({
  leading,
  title,
  preview,
  previewColor,
  date,
  unreadLabel,
  unreadMark,
  onPress,
}) {
  const time = formatRelativeTime(date);
  const isUnread = Boolean(unreadLabel);

  return (
    <Touchable
      aria-label={[title, unreadLabel, preview, time]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
            {title}
          </AppText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? COLORS.link : COLORS.textSecondary}
            maxFontSizeMultiplier={1.3}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.previewLine}>
          <AppText
            variant="detail"
            color={
              previewColor ?? (isUnread ? COLORS.text : COLORS.textSecondary)
            }
            numberOfLines={2}
            style={styles.text}
          >
            {preview}
          </AppText>
          {unreadMark}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.card,
  },
  lines: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
