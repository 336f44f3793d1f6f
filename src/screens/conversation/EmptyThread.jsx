import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import StateMessage from '../../components/common/StateMessage';
import { draftChanged, selectDraft } from '../../store/messageDraftsSlice';
import { COLORS, SPACING } from '../../theme';
import { formatPhone } from '../../utils/phone';

export default function EmptyThread({ conversation }) {
  const { referralId, leadPhone, suggestedBody, sendRefusal } = conversation;
  const dispatch = useDispatch();
  const scrollViewRef = useRef(null);
  const hasDraft = useSelector(
    state => selectDraft(state, referralId).body !== '',
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      // On a short screen, the suggestion matters more than the illustration above it.
      onContentSizeChange={() =>
        scrollViewRef.current.scrollToEnd({ animated: false })
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <StateMessage
        icon={MessageCircle}
        title="No messages yet"
        message={
          sendRefusal
            ? `You can't text ${formatPhone(leadPhone)} from here.`
            : `What you write goes to ${formatPhone(leadPhone)} as a text. Replies show up here.`
        }
      />
      {!sendRefusal && !hasDraft && (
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
  content: { flexGrow: 1, padding: SPACING.screen },
});
