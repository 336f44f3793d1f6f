import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import GradientPanel from '../../components/common/GradientPanel';
import StarRating from '../../components/common/StarRating';
import { COLORS, RADII, SPACING } from '../../theme';
import { formatHeadline } from '../../utils/profile';
import { formatCount } from '../../utils/text';

// The compact sizes keep the whole QR code above the footer on a short phone.
const COMPACT_WINDOW_HEIGHT = 700;

export default function ProfileQrCard({ ref, profile, summary }) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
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
      <View
        accessible
        role="img"
        aria-label="QR code of your public page"
        style={styles.qrCode}
      >
        <QRCode
          value={profile.publicUrl}
          size={isCompact ? 130 : 200}
          color={COLORS.navy}
        />
      </View>
      {summary?.count > 0 && (
        <View style={styles.rating}>
          <StarRating rating={summary.average} />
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
  qrCode: {
    padding: SPACING.xl,
    borderRadius: RADII.panel,
    backgroundColor: COLORS.surface,
  },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
