import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import GradientPanel from '../../components/common/GradientPanel';
import StarRating from '../../components/common/StarRating';
import { COLORS, SPACING, TINTS } from '../../theme';
import { formatHeadline, formatPublicUrl } from '../../utils/profile';

const MAX_LARGE_TEXT_LENGTH = 160;

export default function EndorsementPicture({ ref, endorsement, profile }) {
  const { authorName, rating, text } = endorsement;
  const headline = formatHeadline(profile);

  return (
    <GradientPanel ref={ref} collapsable={false} style={styles.panel}>
      <Card style={styles.quotation}>
        <View style={[styles.row, styles.quotationHeader]}>
          <StarRating rating={rating} size={20} />
          <Quote
            size={28}
            color={TINTS.teal.background}
            fill={TINTS.teal.background}
          />
        </View>
        <AppText
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'header'}
        >
          {text}
        </AppText>
        <AppText variant="label" color={COLORS.textSecondary}>
          {authorName}
        </AppText>
      </Card>
      <View style={styles.row}>
        <Avatar
          name={profile.name}
          photoUrl={profile.photoUrl}
          size={52}
          tint="teal"
        />
        <View style={styles.rep}>
          <AppText variant="heading" color={COLORS.textInverse}>
            {profile.name}
          </AppText>
          {Boolean(headline) && (
            <AppText variant="detail" color={COLORS.textInverse}>
              {headline}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="captionStrong" color={COLORS.textInverse}>
        {formatPublicUrl(profile.publicUrl)}
      </AppText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  quotation: { padding: SPACING.xl },
  quotationHeader: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rep: { flex: 1 },
});
