import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { COLORS, RADII, SHADOWS, SPACING, TINTS } from '../../theme';
import { formatTime } from '../../utils/dates';
import { formatMessageStatus } from '../../utils/messages';
import MessageFailure from './MessageFailure';

const TAIL_RADIUS = 4;
const TEXT_COLORS = { in: COLORS.text, out: COLORS.textInverse };

/** @param {{message: import('../../api/schema').MessageOutput, canRetry: boolean}} props */
function MessageBubble({ message, canRetry }) {
  const isOutgoing = message.direction === 'out';
  const hasFailed = message.status === 'failed';
  const time = formatTime(message.at);

  return (
    <View style={isOutgoing ? styles.alignEnd : styles.alignStart}>
      <View
        style={[
          styles.bubble,
          styles[message.direction],
          hasFailed && styles.failed,
        ]}
      >
        <AppText
          selectable
          color={hasFailed ? COLORS.danger : TEXT_COLORS[message.direction]}
        >
          {message.body}
        </AppText>
      </View>
      {hasFailed ? (
        <MessageFailure message={message} canRetry={canRetry} />
      ) : (
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          style={styles.status}
        >
          {isOutgoing ? `${time} · ${formatMessageStatus(message)}` : time}
        </AppText>
      )}
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  alignStart: { alignItems: 'flex-start' },
  alignEnd: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
    borderRadius: RADII.panel,
  },
  in: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  out: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: COLORS.navy },
  failed: { backgroundColor: TINTS.red.background },
  status: { paddingTop: SPACING.xs, paddingBottom: 10 },
});
