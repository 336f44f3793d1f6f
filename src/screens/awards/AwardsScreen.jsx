import Award from 'lucide-react-native/icons/award';
import Star from 'lucide-react-native/icons/star';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import StateMessage from '../../components/common/StateMessage';
import { useAwards } from '../../hooks/useAwards';
import { COLORS } from '../../theme';
import EarnedAwardGrid from './EarnedAwardGrid';
import NextAwardPanel from './NextAwardPanel';
import UpcomingAwardRow from './UpcomingAwardRow';

function AwardSections({ earned, upcoming, onRequestEndorsement }) {
  const [nextAward, ...laterAwards] = upcoming;

  if (earned.length === 0 && !nextAward) {
    return (
      <StateMessage
        icon={Award}
        tint="amber"
        title="No awards on offer yet"
        message="Awards come from the review directory. When it offers some, the endorsements you already have will count."
      />
    );
  }
  return (
    <>
      {nextAward && <NextAwardPanel award={nextAward} />}
      {earned.length > 0 ? (
        <>
          <SectionTitle title="Earned" />
          <EarnedAwardGrid awards={earned} />
        </>
      ) : (
        <Button
          icon={Star}
          label="Request endorsement"
          onPress={onRequestEndorsement}
        />
      )}
      {laterAwards.length > 0 && (
        <>
          <SectionTitle title="More to earn" />
          <RowGroup>
            {laterAwards.map(award => (
              <UpcomingAwardRow key={award.code} award={award} />
            ))}
          </RowGroup>
        </>
      )}
      <AppText variant="caption" color={COLORS.textSecondary} align="center">
        Awards come from the review directory and appear on your public page.
        Hidden endorsements count. Referrals and payments that you enter
        yourself don't.
      </AppText>
    </>
  );
}

export default function AwardsScreen({ navigation }) {
  const awardsQuery = useAwards();
  return (
    <Screen title="Awards">
      <QueryView query={awardsQuery} skeleton="panel">
        {awards => (
          <ScrollContent onRefresh={awardsQuery.refetch}>
            <AwardSections
              {...awards}
              onRequestEndorsement={() =>
                navigation.navigate('Compose', { type: 'endorsement' })
              }
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
