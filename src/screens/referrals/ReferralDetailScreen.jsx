import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useDialer } from '../../hooks/useDialer';
import { useReferral } from '../../hooks/useReferrals';
import { shortenName } from '../../utils/names';
import ReferralPayouts from '../payouts/ReferralPayouts';
import AttributionCard from './AttributionCard';
import FollowUpRow from './FollowUpRow';
import LeadCard from './LeadCard';
import NotesRow from './NotesRow';
import { REFERRAL_STATUSES } from './referralStatuses';
import ReferralWarnings from './ReferralWarnings';
import ReferrerPageCard from './ReferrerPageCard';

function ContactLeadButton({ referral, onCall, onMessage }) {
  const { hasSms } = useCapabilities();
  const firstName = shortenName(referral.leadName);

  return hasSms ? (
    <Button
      variant="navy"
      icon={MessageCircle}
      label={`Message ${firstName}`}
      onPress={onMessage}
    />
  ) : (
    <Button
      variant="navy"
      icon={Phone}
      label={`Call ${firstName}`}
      onPress={onCall}
    />
  );
}

export default function ReferralDetailScreen({ navigation, route }) {
  const { referralId } = route.params;
  const referralQuery = useReferral(referralId);
  const referral = referralQuery.data;
  const openDialer = useDialer();
  const callLead = () => openDialer(referral.leadPhone);

  return (
    <Screen
      title="Referral"
      headerAction={
        referral && (
          <IconButton
            icon={Phone}
            label={`Call ${referral.leadName}`}
            onPress={callLead}
          />
        )
      }
      footer={
        referral && (
          <ContactLeadButton
            referral={referral}
            onCall={callLead}
            onMessage={() =>
              navigation.navigate('Conversation', { referralId })
            }
          />
        )
      }
    >
      <QueryView query={referralQuery} skeleton="cards">
        {() => (
          // A notification can replace referralId, and an open sheet must not carry over.
          <ScrollContent key={referralId} onRefresh={referralQuery.refetch}>
            <LeadCard referral={referral} />
            <ReferralWarnings referral={referral} />
            <ReferralPayouts referral={referral} />
            <SectionTitle title="Keep track" />
            <RowGroup>
              {REFERRAL_STATUSES[referral.status].isOpen && (
                <FollowUpRow referral={referral} />
              )}
              <NotesRow referral={referral} />
            </RowGroup>
            <SectionTitle title="Where it came from" />
            <AttributionCard referral={referral} />
            {referral.hasReferrerPage && (
              <ReferrerPageCard referral={referral} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
