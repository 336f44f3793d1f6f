import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import IconButton from '../../components/common/IconButton';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import { useEndorsements, useRatingSummary } from '../../hooks/useEndorsements';
import EndorsementCard from './EndorsementCard';
import RatingSummaryPanel from './RatingSummaryPanel';

export default function EndorsementsScreen({ navigation }) {
  const endorsementsQuery = useEndorsements();
  const summaryQuery = useRatingSummary();

  const refreshQueries = () =>
    Promise.all([endorsementsQuery.refetch(), summaryQuery.refetch()]);
  const emptyState = {
    icon: Star,
    title: 'No endorsements yet.',
    message: 'Send your first request.',
    actionLabel: 'Request endorsement',
    onAction: () => navigation.navigate('Compose', { type: 'endorsement' }),
  };

  return (
    <Screen
      title="Endorsements"
      headerAction={
        <IconButton
          icon={Share2}
          label="Share profile"
          onPress={() => navigation.navigate('ShareProfile')}
        />
      }
    >
      <QueryList
        query={{ ...endorsementsQuery, refetch: refreshQueries }}
        layout="cards"
        emptyState={emptyState}
        header={
          summaryQuery.data && (
            <RatingSummaryPanel summary={summaryQuery.data} />
          )
        }
        renderItem={endorsement => (
          <EndorsementCard
            endorsement={endorsement}
            onShare={() =>
              navigation.navigate('ShareEndorsement', {
                endorsementId: endorsement.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
