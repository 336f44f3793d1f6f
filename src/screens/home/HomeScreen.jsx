import { useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { invalidateQueryKeys } from '../../api/queryClient';
import { QUERY_KEYS } from '../../api/queryKeys';
import IconButton from '../../components/common/IconButton';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import { useHomeSummary } from '../../hooks/useHome';
import { useProfile } from '../../hooks/useProfile';
import { useUnreadCounts } from '../../hooks/useUnreadCounts';
import AwardsStrip from './AwardsStrip';
import CountsCard from './CountsCard';
import Greeting from './Greeting';
import PendingTaskList from './PendingTaskList';
import ProfilePanel from './ProfilePanel';
import RequestButtons from './RequestButtons';

const REFRESHED_KEYS = [
  QUERY_KEYS.home,
  QUERY_KEYS.profile,
  QUERY_KEYS.awards,
  QUERY_KEYS.unreadCounts,
];

export default function HomeScreen({ navigation }) {
  const queryClient = useQueryClient();
  const profile = useProfile().data;
  const summaryQuery = useHomeSummary();
  const { activityCount } = useUnreadCounts();

  return (
    <Screen
      isRoot
      title={<Greeting profile={profile} />}
      headerAction={
        <IconButton
          icon={Bell}
          label={activityCount ? `Activity, ${activityCount} new` : 'Activity'}
          badgeCount={activityCount}
          onPress={() => navigation.navigate('Activity')}
        />
      }
    >
      <QueryView query={summaryQuery} skeleton="panel">
        {summary => (
          <ScrollContent
            onRefresh={() => invalidateQueryKeys(queryClient, REFRESHED_KEYS)}
          >
            <ProfilePanel
              profile={profile}
              averageRating={summary.averageRating}
            />
            <CountsCard summary={summary} />
            <RequestButtons />
            <AwardsStrip />
            <PendingTaskList summary={summary} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
