import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Phone from 'lucide-react-native/icons/phone';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import { formatPhone } from '../../utils/phone';

/** Replaces the composer when the lead cannot be texted. */
export default function SendRefusal({
  conversation: { sendRefusal, leadPhone },
  onCall,
}) {
  // Someone who has asked for no more texts should not be the subject of a prompt to call.
  const isCallSuggested = sendRefusal.code !== 'opted_out';
  return (
    <>
      <Notice
        icon={MessageCircleOff}
        tint="amber"
        message={sendRefusal.message}
      />
      {isCallSuggested && (
        <Button
          variant="navy"
          icon={Phone}
          label={`Call ${formatPhone(leadPhone)}`}
          onPress={onCall}
        />
      )}
    </>
  );
}
