import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import GradientPanel from '../../components/common/GradientPanel';
import QrCodeTile from '../../components/common/QrCodeTile';
import StarRating from '../../components/common/StarRating';
import { COLORS, SPACING } from '../../theme';
import { formatHeadline } from '../../utils/profile';
import { formatCount } from '../../utils/text';

export default function ProfileQrCard({ ref, profile, summary, isCompact }) {
  const headline = formatHeadline(profile);

  return (
    <GradientPanel ref={ref} collapsable={false} style={styles.card}>
      <Avatar
        name={profile.name}
        photoUrl={profile.photoUrl}
        size={isCompact ? 48 : 72}
        tint="teal"
      />
      <View>
        <AppText variant="title" color={COLORS.textInverse} align="center">
          {profile.name}
        </AppText>
        {Boolean(headline) && (
          <AppText variant="detail" color={COLORS.textInverse} align="center">
            {headline}
          </AppText>
        )}
      </View>
      <QrCodeTile
        url={profile.publicUrl}
        label="QR code of your public page"
        size={isCompact ? 130 : 200}
      />
      {summary?.count > 0 && (
        <View style={styles.rating}>
          <StarRating isOnPanel rating={summary.average} />
          <AppText
            variant="bodyStrong"
            color={COLORS.textInverse}
            align="center"
          >
            {summary.average.toFixed(1)} from{' '}
            {formatCount(summary.count, 'endorsement')}
          </AppText>
        </View>
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
