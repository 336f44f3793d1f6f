import { usePreventRemove } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SegmentedControl from '../../components/common/SegmentedControl';
import TextButton from '../../components/common/TextButton';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import { useCapabilities } from '../../hooks/useCapabilities';
import { SPACING } from '../../theme';
import {
  REQUEST_TYPE_LABELS,
  REQUEST_TYPE_OPTIONS,
} from '../../utils/requests';
import ComposeFooter from './ComposeFooter';
import MessageSection from './MessageSection';
import OfferSection from './OfferSection';
import RecipientPicker from './RecipientPicker';
import { useComposeDraft } from './useComposeDraft';
import { useSendDraft } from './useSendDraft';

export default function ComposeScreen({ route }) {
  const { hasSms } = useCapabilities();
  const draft = useComposeDraft(route.params);
  const { sendDraft, isSending, isSent } = useSendDraft(draft);
  const [isPickerExpanded, setIsPickerExpanded] = useState(false);
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);

  // While the picker fills the screen, Back returns to the rest of the draft.
  usePreventRemove(isPickerExpanded && !isSent, showWholeDraft);

  const expandPicker = () => setIsPickerExpanded(true);

  function showWholeDraft() {
    Keyboard.dismiss();
    setIsPickerExpanded(false);
  }

  function submitDraft(deliveryChannel) {
    showWholeDraft();
    sendDraft(deliveryChannel);
  }

  function renderHeaderAction() {
    // A small phone has no room for both the footer and the keyboard.
    if (isKeyboardOpen && hasSms && draft.isReady) {
      return (
        <Button
          isCompact
          label={`Send (${draft.recipients.length})`}
          isLoading={isSending}
          onPress={() => submitDraft('sms')}
        />
      );
    }
    return isPickerExpanded ? (
      <TextButton label="Done" onPress={showWholeDraft} />
    ) : (
      <IconButton
        icon={Maximize2}
        label="Expand contact list"
        onPress={expandPicker}
      />
    );
  }

  return (
    <Screen
      title={isPickerExpanded ? REQUEST_TYPE_LABELS[draft.type] : 'New request'}
      headerAction={renderHeaderAction()}
      offlineMessage={
        hasSms ? "Offline. We'll send this when you're back." : undefined
      }
      footer={
        !isKeyboardOpen && (
          <ComposeFooter
            draft={draft}
            isSending={isSending}
            onSend={submitDraft}
          />
        )
      }
    >
      <ScrollContent contentStyle={styles.content}>
        {!isPickerExpanded && (
          <SegmentedControl
            options={REQUEST_TYPE_OPTIONS}
            value={draft.type}
            onChange={draft.setType}
          />
        )}
        <RecipientPicker draft={draft} onSearchFocus={expandPicker} />
        {!isPickerExpanded && (
          <>
            <MessageSection key={draft.type} draft={draft} />
            {draft.type === 'referral' && (
              <OfferSection offer={draft.offer} onChange={draft.setOffer} />
            )}
            {!hasSms && (
              <Notice message="Saakh can't send texts yet, so you pass on the link yourself, to one person at a time." />
            )}
          </>
        )}
      </ScrollContent>
      <UnsavedChangesGuard
        hasUnsavedChanges={
          draft.hasUnsavedChanges && !isSent && !isPickerExpanded
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
});
