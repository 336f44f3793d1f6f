import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import GradientPanel from '../../components/common/GradientPanel';
import StarRating from '../../components/common/StarRating';
import { COLORS, SPACING } from '../../theme';
import { formatHeadline } from '../../utils/profile';

function AverageRating({ rating }) {
  if (rating === null) {
    return (
      <AppText variant="label" color={COLORS.textInverse} style={styles.text}>
        No endorsements yet.{'\n'}
        <AppText variant="detail" color={COLORS.textInverse}>
          Send your first request.
        </AppText>
      </AppText>
    );
  }
  return (
    <View style={styles.rating}>
      <AppText variant="title" color={COLORS.textInverse}>
        {rating.toFixed(1)}
      </AppText>
      <StarRating rating={rating} />
    </View>
  );
}

export default function ProfilePanel({ profile, averageRating }) {
  const navigation = useNavigation();
  const { name, photoUrl } = profile;
  const headline = formatHeadline(profile);

  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.row}>
        <Avatar name={name} photoUrl={photoUrl} size={56} tint="teal" />
        <View style={styles.text}>
          <AppText variant="title" color={COLORS.textInverse} numberOfLines={2}>
            {name}
          </AppText>
          {headline !== '' && (
            <AppText
              variant="detail"
              color={COLORS.textInverse}
              numberOfLines={2}
            >
              {headline}
            </AppText>
          )}
        </View>
      </View>
      <View style={[styles.row, styles.footer]}>
        <AverageRating rating={averageRating} />
        <Button
          isCompact
          variant="onPanel"
          icon={Share2}
          label="Share"
          accessibilityLabel="Share profile"
          onPress={() => navigation.navigate('ShareProfile')}
        />
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: { gap: SPACING.xs },
  text: { flex: 1 },
  rating: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
