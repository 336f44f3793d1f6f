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
  // A lead who opted out of texts is unlikely to welcome a call.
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
