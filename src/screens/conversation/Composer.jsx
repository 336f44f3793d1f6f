import Send from 'lucide-react-native/icons/send';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppTextInput from '../../components/common/AppTextInput';
import Button from '../../components/common/Button';
import FieldMessage from '../../components/common/FieldMessage';
import Touchable from '../../components/common/Touchable';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSendMessage } from '../../hooks/useMessages';
import { draftChanged, selectDraft } from '../../store/messageDraftsSlice';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../theme';
import { getFirstName } from '../../utils/names';
import { MAX_BODY_LENGTH } from '../../utils/placeholders';
import { countCharacters, formatCount } from '../../utils/text';

const REMAINING_HINT_THRESHOLD = 60;

function getLengthMessage(remainingCount) {
  if (remainingCount < 0) {
    return {
      error: `Too long by ${formatCount(-remainingCount, 'character')}.`,
    };
  }
  return remainingCount <= REMAINING_HINT_THRESHOLD
    ? { hint: `${formatCount(remainingCount, 'character')} left` }
    : {};
}

function SendButton({ isDisabled, isLoading, onPress }) {
  if (!useIsOnline()) {
    return (
      <Button
        label="Offline"
        isCompact
        isDisabled
        style={styles.offlineButton}
      />
    );
  }
  const color = isDisabled ? COLORS.textSecondary : COLORS.textInverse;
  return (
    <Touchable
      aria-label="Send"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.sendButton, isDisabled && styles.disabledButton]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Send size={19} color={color} />
      )}
    </Touchable>
  );
}

export default function Composer({ conversation: { referralId, leadName } }) {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, referralId));
  const sendMutation = useSendMessage(referralId);
  const characterCount = countCharacters(draft.body);
  const remainingCount = MAX_BODY_LENGTH - characterCount;

  return (
    <View style={styles.composer}>
      <View style={styles.row}>
        <AppTextInput
          multiline
          aria-label="Message"
          placeholder={`Text ${getFirstName(leadName) || 'them'}…`}
          autoComplete="off"
          value={draft.body}
          onChangeText={body => dispatch(draftChanged({ referralId, body }))}
          style={styles.input}
        />
        <SendButton
          isDisabled={characterCount === 0 || remainingCount < 0}
          isLoading={sendMutation.isPending}
          onPress={() => sendMutation.mutate(draft)}
        />
      </View>
      <FieldMessage {...getLengthMessage(remainingCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 5 * TYPOGRAPHY.body.lineHeight + 2 * SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: COLORS.background,
  },
  sendButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.navy,
  },
  disabledButton: { backgroundColor: COLORS.track },
  offlineButton: { borderRadius: RADII.pill },
});
