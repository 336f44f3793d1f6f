import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/common/AppText';
import GradientPanel from '../../components/common/GradientPanel';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import { useBatch } from '../../hooks/useRequests';
import { COLORS } from '../../theme';
import { formatPhone } from '../../utils/phone';
import {
  describeReason,
  REQUEST_TYPE_LABELS,
  summarizeResults,
} from '../../utils/requests';
import { formatCount } from '../../utils/text';
import RequestRow from './RequestRow';

function RecipientGroup({ title, recipients }) {
  const navigation = useNavigation();
  if (recipients.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {recipients.map((recipient, index) => {
          const { name, phone, requestId } = recipient;
          return (
            <RequestRow
              key={requestId ?? index}
              request={recipient}
              subtitle={
                describeReason(recipient) ?? (name && formatPhone(phone))
              }
              onPress={
                requestId
                  ? () => navigation.navigate('RequestDetail', { requestId })
                  : undefined
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}

export default function BatchResultsScreen({ route }) {
  const batchQuery = useBatch(route.params.batchId);

  return (
    <Screen title="Results">
      <QueryView query={batchQuery} skeleton="panel">
        {({ type, recipients }) => (
          <ScrollContent onRefresh={batchQuery.refetch}>
            <GradientPanel>
              <AppText color={COLORS.textInverse}>
                {REQUEST_TYPE_LABELS[type]} request to{' '}
                {formatCount(recipients.length, 'person', 'people')}
              </AppText>
              <AppText variant="title" color={COLORS.textInverse}>
                {summarizeResults(recipients)}
              </AppText>
            </GradientPanel>
            <RecipientGroup
              title="Needs a look"
              recipients={recipients.filter(({ reason }) => reason)}
            />
            <RecipientGroup
              title="Asked"
              recipients={recipients.filter(({ reason }) => !reason)}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
