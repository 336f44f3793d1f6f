import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import SectionTitle from '../../components/common/SectionTitle';
import TextButton from '../../components/common/TextButton';
import { useAwards } from '../../hooks/useAwards';
import { COLORS, SPACING } from '../../theme';
import { formatAwardProgress } from '../../utils/awards';
import Medal from '../awards/Medal';

/** The earned awards, then the next one. It renders nothing if there are none to show. */
export default function AwardsStrip() {
  const navigation = useNavigation();
  const { data } = useAwards();
  const awards = data ? [...data.earned, ...data.upcoming.slice(0, 1)] : [];
  const openAwards = () => navigation.navigate('Awards');

  if (awards.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Awards"
        action={
          <TextButton
            label="See all"
            accessibilityLabel="See all awards"
            onPress={openAwards}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {awards.map(award => (
          <Card key={award.code} onPress={openAwards} style={styles.card}>
            <Medal award={award} size={42} />
            <View>
              <AppText variant="label">{award.name}</AppText>
              {!award.earnedAt && (
                <AppText variant="caption" color={COLORS.textSecondary}>
                  Next award · {formatAwardProgress(award)}
                </AppText>
              )}
            </View>
          </Card>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The strip scrolls to the screen's edges, and leaves room for the cards' shadows.
  strip: {
    flexGrow: 0,
    marginHorizontal: -SPACING.screen,
    marginBottom: -SPACING.xs,
  },
  cards: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingLeft: 6,
  },
});
