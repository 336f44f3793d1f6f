import Bell from 'lucide-react-native/icons/bell';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import { useActivities, useMarkActivitiesRead } from '../../hooks/useActivity';
import { useOpenDeepLink } from '../../hooks/useOpenDeepLink';
import ActivityRow from './ActivityRow';

export default function ActivityScreen({ navigation }) {
  const activitiesQuery = useActivities();
  const openDeepLink = useOpenDeepLink();
  const markedIds = useMarkActivitiesRead(activitiesQuery.data);

  const emptyState = {
    icon: Bell,
    title: 'No activity yet',
    message: 'New endorsements, leads and payout results will show up here.',
    actionLabel: 'Send a request',
    onAction: () => navigation.navigate('Compose'),
  };

  return (
    <Screen
      title="Activity"
      offlineMessage="You're offline. Anything new will show when you're back."
    >
      <QueryList
        query={activitiesQuery}
        emptyState={emptyState}
        renderItem={activity => (
          <ActivityRow
            activity={activity}
            isNew={!activity.isRead || markedIds.includes(activity.id)}
            onPress={() => openDeepLink(activity.url)}
          />
        )}
      />
    </Screen>
  );
}
