import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import IconButton from '../../components/common/IconButton';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import { useOutbox } from '../../hooks/useOutbox';
import { useRequests } from '../../hooks/useRequests';
import { formatDate } from '../../utils/dates';
import { describeReason, REQUEST_TYPE_LABELS } from '../../utils/requests';
import OutboxSection from './OutboxSection';
import RequestRow from './RequestRow';

function describeRequest(request) {
  // A no-break space keeps the date on one line of a narrow phone.
  const date = formatDate(request.createdAt).replace(' ', '\u00a0');
  const summary = `${REQUEST_TYPE_LABELS[request.type]} · ${date}`;
  return request.canRemind
    ? `${summary}\nYou can send a reminder`
    : (describeReason(request) ?? summary);
}

export default function RequestsScreen({ navigation }) {
  const requestsQuery = useRequests();
  const outbox = useOutbox();
  const hasOutbox = outbox.length > 0;
  const hasRequests = requestsQuery.data?.length > 0;
  const openCompose = () => navigation.navigate('Compose');

  return (
    <Screen
      title="Requests"
      headerAction={
        <IconButton icon={Plus} label="New request" onPress={openCompose} />
      }
      offlineMessage={
        outbox.some(entry => !entry.refusal)
          ? "Offline. We'll send these when you're back."
          : undefined
      }
    >
      {hasOutbox && !hasRequests ? (
        <ScrollContent onRefresh={requestsQuery.refetch}>
          <OutboxSection entries={outbox} />
        </ScrollContent>
      ) : (
        <QueryList
          query={requestsQuery}
          header={
            hasOutbox && (
              <>
                <OutboxSection entries={outbox} />
                <SectionTitle title="Sent" />
              </>
            )
          }
          emptyState={{
            icon: Send,
            title: 'No requests yet',
            message: 'Ask a customer for an endorsement or a referral.',
            actionLabel: 'Send a request',
            onAction: openCompose,
          }}
          renderItem={request => (
            <RequestRow
              request={request}
              subtitle={describeRequest(request)}
              onPress={() =>
                navigation.navigate('RequestDetail', { requestId: request.id })
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
