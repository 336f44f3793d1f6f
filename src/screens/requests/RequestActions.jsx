import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSendReminder } from '../../hooks/useRequests';
import { COLORS } from '../../theme';
import RetryForm from './RetryForm';
import ShareRequestButton from './ShareRequestButton';

const CHANNELS_DELIVERED_BY_REP = ['share_sheet', 'qr_code'];

function ReminderCard({ requestId }) {
  const isOnline = useIsOnline();
  const sendReminder = useSendReminder(requestId);
  return (
    <Card>
      <AppText color={COLORS.textSecondary}>
        No answer yet. You can send one reminder, with the same link.
      </AppText>
      <Button
        icon={BellRing}
        label={isOnline ? 'Send a reminder' : 'Offline'}
        isDisabled={!isOnline}
        isLoading={sendReminder.isPending}
        onPress={sendReminder.mutate}
      />
    </Card>
  );
}

/** The next step that the request's status allows, if there is one. */
export default function RequestActions({ request }) {
  const navigation = useNavigation();
  const { id, type, name, phone, status } = request;

  if (status === 'failed') {
    return <RetryForm request={request} />;
  }
  if (status === 'expired') {
    return (
      <Button
        icon={Send}
        label="Ask again"
        onPress={() => navigation.navigate('Compose', { type, name, phone })}
      />
    );
  }
  if (request.canRemind) {
    return <ReminderCard requestId={id} />;
  }
  if (
    status !== 'completed' &&
    CHANNELS_DELIVERED_BY_REP.includes(request.deliveryChannel)
  ) {
    return (
      <>
        <ShareRequestButton request={request} />
        <Button
          variant="outline"
          icon={QrCode}
          label="Show QR code"
          onPress={() =>
            navigation.navigate('RequestQrCode', { requestId: id })
          }
        />
      </>
    );
  }
  return null;
}
