import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import StateMessage from '../../components/common/StateMessage';
import { draftChanged, selectDraft } from '../../store/messageDraftsSlice';
import { COLORS, SPACING } from '../../theme';

// A shorter window has no room for the illustration above the suggestion.
const TALL_WINDOW_HEIGHT = 660;

export default function EmptyThread({ conversation }) {
  const { referralId, suggestedBody, sendRefusal } = conversation;
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, referralId));
  const hasSuggestion = !sendRefusal && draft.body === '';
  const isWindowTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {(isWindowTall || !hasSuggestion) && (
        <StateMessage
          icon={MessageCircle}
          title="No messages yet"
          message={
            sendRefusal
              ? "You can't text this lead from Saakh."
              : 'What you write reaches them as a text. Their replies show up here.'
          }
        />
      )}
      {hasSuggestion && (
        <Card>
          <AppText variant="label" color={COLORS.link}>
            Suggested first message
          </AppText>
          <AppText>{suggestedBody}</AppText>
          <Button
            isCompact
            variant="outline"
            icon={PenLine}
            label="Use this message"
            onPress={() =>
              dispatch(draftChanged({ referralId, body: suggestedBody }))
            }
          />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.screen },
});
