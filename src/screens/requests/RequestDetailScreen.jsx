import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import DetailRow from '../../components/common/DetailRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import { useRequest } from '../../hooks/useRequests';
import { formatDateTime } from '../../utils/dates';
import { describeOffer } from '../../utils/offers';
import { formatPhone } from '../../utils/phone';
import { REQUEST_TYPE_LABELS } from '../../utils/requests';
import RequestActions from './RequestActions';
import RequestRow from './RequestRow';

const CHANNEL_LABELS = {
  sms: 'Text from Saakh',
  share_sheet: 'Sent by you',
  qr_code: 'In person',
  referrer_page: 'Their referrer page',
};

function listEvents(request) {
  const hasLiveLink = !['completed', 'failed'].includes(request.status);
  const expiryLabel = request.status === 'expired' ? 'Expired' : 'Link expires';
  return [
    {
      label: request.sentAt ? 'Sent' : 'Created',
      time: request.sentAt ?? request.createdAt,
    },
    { label: 'Reminded', time: request.remindedAt },
    { label: 'Opened', time: request.openedAt },
    { label: 'Completed', time: request.completedAt },
    { label: expiryLabel, time: hasLiveLink && request.expiresAt },
  ].filter(({ time }) => time);
}

export default function RequestDetailScreen({ route }) {
  const requestQuery = useRequest(route.params.requestId);

  return (
    <Screen title="Request">
      <QueryView query={requestQuery} skeleton="cards">
        {request => (
          <ScrollContent onRefresh={requestQuery.refetch}>
            <RowGroup>
              <RequestRow
                request={request}
                subtitle={request.name && formatPhone(request.phone)}
              />
            </RowGroup>
            <RequestActions request={request} />
            <SectionTitle title="Details" />
            <Card>
              <DetailRow
                label="Asked for"
                value={REQUEST_TYPE_LABELS[request.type]}
              />
              <DetailRow
                label="How"
                value={CHANNEL_LABELS[request.deliveryChannel]}
              />
              {request.offerSnapshot && (
                <DetailRow
                  label="Offer"
                  value={describeOffer(request.offerSnapshot)}
                />
              )}
              {listEvents(request).map(({ label, time }) => (
                <DetailRow
                  key={label}
                  label={label}
                  value={formatDateTime(time)}
                />
              ))}
            </Card>
            {request.body !== '' && (
              <>
                <SectionTitle title="Message" />
                <Card>
                  <AppText>{request.body}</AppText>
                </Card>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
