import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/common/Button';
import TextButton from '../../components/common/TextButton';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { formatCount } from '../../utils/text';
import SelectedRecipients from './SelectedRecipients';

const SHARE_SHEET = {
  channel: 'share_sheet',
  label: 'Send it myself',
  icon: Share2,
};
const QR_CODE = { channel: 'qr_code', label: 'In person' };

function buildSmsAction(recipientCount) {
  return {
    channel: 'sms',
    label: `Send to ${formatCount(recipientCount, 'person', 'people')}`,
    icon: Send,
  };
}

export default function ComposeFooter({ draft, isSending, onSend }) {
  const { hasSms } = useCapabilities();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const recipientCount = draft.recipients.length;

  if (recipientCount === 0) {
    return <Button isDisabled label="Choose who to ask" />;
  }

  const [mainAction, ...otherActions] = hasSms
    ? [buildSmsAction(recipientCount), SHARE_SHEET, QR_CODE]
    : [SHARE_SHEET, QR_CODE];
  // The rep can only pass on a link that the server has created.
  const canShare = recipientCount === 1 && isOnline;

  return (
    <>
      <View style={!hasLargeText && styles.selection}>
        <SelectedRecipients
          recipients={draft.recipients}
          onRemove={draft.removeRecipient}
        />
        {canShare &&
          otherActions.map(({ channel, label }) => (
            <TextButton
              key={channel}
              label={label}
              isDisabled={!draft.isReady || isSending}
              onPress={() => onSend(channel)}
            />
          ))}
      </View>
      {hasSms || isOnline ? (
        <Button
          icon={mainAction.icon}
          label={mainAction.label}
          isLoading={!draft.isReady || isSending}
          onPress={() => onSend(mainAction.channel)}
        />
      ) : (
        <Button isDisabled label="Offline" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginVertical: -SPACING.sm,
  },
});
