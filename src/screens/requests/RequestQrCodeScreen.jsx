import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import GradientPanel from '../../components/common/GradientPanel';
import QrCodeTile from '../../components/common/QrCodeTile';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import StateMessage from '../../components/common/StateMessage';
import { useRequest } from '../../hooks/useRequests';
import { COLORS, SPACING } from '../../theme';
import { getFirstName } from '../../utils/names';
import { getShortName } from '../../utils/recipients';
import ShareRequestButton from './ShareRequestButton';

const INVITATIONS = {
  endorsement: 'Scan to write an endorsement',
  referral: 'Scan to refer someone',
};

function QrCodePanel({ request }) {
  const firstName = getFirstName(request.name);
  return (
    <GradientPanel style={styles.panel}>
      <View>
        <AppText variant="title" color={COLORS.textInverse} align="center">
          {firstName ? `Thank you, ${firstName}` : 'Thank you'}
        </AppText>
        <AppText color={COLORS.textInverse} align="center">
          {INVITATIONS[request.type]}
        </AppText>
      </View>
      <QrCodeTile url={request.link} label="QR code of the request's link" />
      <AppText variant="detail" color={COLORS.textInverse} align="center">
        {request.status === 'opened'
          ? 'The form is open on their phone'
          : 'Use your camera. No app needed.'}
      </AppText>
    </GradientPanel>
  );
}

export default function RequestQrCodeScreen({ navigation, route }) {
  const requestQuery = useRequest(route.params.requestId);

  return (
    <Screen
      title="In person"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <QueryView query={requestQuery} skeleton="panel">
        {request => (
          <ScrollContent onRefresh={requestQuery.refetch}>
            {request.status === 'completed' ? (
              <StateMessage
                icon={CircleCheck}
                tint="green"
                title="Received"
                message={`${getShortName(request)} has sent their ${request.type}.`}
              />
            ) : (
              <>
                <QrCodePanel request={request} />
                <ShareRequestButton variant="outline" request={request} />
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.lg },
});
