import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useRetryMessage } from '../../hooks/useMessages';
import { COLORS, SIZES, SPACING } from '../../theme';
import { formatMessageStatus } from '../../utils/messages';

function FailureLine({ statusLabel, children }) {
  return (
    <View style={styles.line}>
      <CircleAlert size={14} color={COLORS.danger} />
      <AppText variant="caption" color={COLORS.danger}>
        {statusLabel}
      </AppText>
      {children}
    </View>
  );
}

/** The line under a failed message. While a retry is possible, the whole line is its button. */
export default function MessageFailure({ message, canRetry }) {
  const isOnline = useIsOnline();
  const retryMutation = useRetryMessage(message.referralId);
  const statusLabel = formatMessageStatus(message);

  if (!canRetry || !isOnline) {
    return <FailureLine statusLabel={statusLabel} />;
  }
  return (
    <Touchable
      aria-label={`${statusLabel}. Retry`}
      aria-busy={retryMutation.isPending}
      disabled={retryMutation.isPending}
      onPress={() => retryMutation.mutate(message.id)}
      style={styles.button}
    >
      <FailureLine statusLabel={`${statusLabel} ·`}>
        {retryMutation.isPending ? (
          <ActivityIndicator aria-hidden color={COLORS.danger} />
        ) : (
          <AppText variant="captionStrong" color={COLORS.danger}>
            Retry
          </AppText>
        )}
      </FailureLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the bubble's bottom padding, to keep the line close to it.
  button: { minHeight: SIZES.touchTarget, marginTop: -10, paddingTop: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: 10,
  },
});
