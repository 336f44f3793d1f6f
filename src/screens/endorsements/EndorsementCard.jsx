import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import StarRating from '../../components/common/StarRating';
import TextButton from '../../components/common/TextButton';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useUpdateEndorsementVisibility } from '../../hooks/useEndorsements';
import { COLORS, SIZES, SPACING } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';

export default function EndorsementCard({ endorsement, onShare }) {
  const { id, authorName, rating, text, visible, createdAt } = endorsement;
  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={authorName} tint={visible ? undefined : 'gray'} />
        <View style={styles.author}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {authorName}
          </AppText>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {formatRelativeTime(createdAt)}
          </AppText>
        </View>
        <StarRating rating={rating} />
      </View>
      <AppText color={visible ? COLORS.text : COLORS.textSecondary}>
        {text}
      </AppText>
      <Divider />
      <View style={[styles.row, styles.footer]}>
        <Badge
          label={visible ? 'Public' : 'Hidden'}
          tint={visible ? 'green' : 'gray'}
        />
        <View style={styles.row}>
          {visible && (
            <TextButton
              label="Share"
              accessibilityLabel={`Share endorsement from ${authorName}`}
              onPress={onShare}
            />
          )}
          {/* The list recycles cards, and the key keeps a pending change with its endorsement. */}
          <VisibilityButton key={id} endorsement={endorsement} />
        </View>
      </View>
    </Card>
  );
}

function VisibilityButton({ endorsement: { id, authorName, visible } }) {
  const isOnline = useIsOnline();
  const updateVisibility = useUpdateEndorsementVisibility(id);
  const label = visible ? 'Hide' : 'Show';

  if (updateVisibility.isPending) {
    return (
      <ActivityIndicator
        aria-label="Saving"
        color={COLORS.link}
        style={styles.spinner}
      />
    );
  }
  return (
    <TextButton
      label={label}
      accessibilityLabel={`${label} endorsement from ${authorName}`}
      isDisabled={!isOnline}
      onPress={() => updateVisibility.mutate(!visible)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  author: { flex: 1 },
  // The negative margin lets the buttons' touch targets use the card's padding.
  footer: { justifyContent: 'space-between', marginVertical: -10 },
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
