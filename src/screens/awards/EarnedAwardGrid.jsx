import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Sheet from '../../components/common/Sheet';
import Touchable from '../../components/common/Touchable';
import { COLORS, SPACING } from '../../theme';
import { formatDate } from '../../utils/dates';
import Medal from './Medal';

const MIN_COLUMN_WIDTH = 120;

export default function EarnedAwardGrid({ awards }) {
  const [selectedAward, setSelectedAward] = useState(null);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    1,
  );

  return (
    <Card style={styles.grid}>
      {awards.map(award => (
        <Touchable
          key={award.code}
          aria-label={`${award.name}, earned on ${formatDate(award.earnedAt)}`}
          onPress={() => setSelectedAward(award)}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Medal award={award} size={80} />
          <AppText variant="captionStrong" align="center" style={styles.name}>
            {award.name}
          </AppText>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {formatDate(award.earnedAt)}
          </AppText>
        </Touchable>
      ))}
      {selectedAward && (
        <Sheet
          isOpen
          title={selectedAward.name}
          onClose={() => setSelectedAward(null)}
        >
          <View style={styles.detail}>
            <Medal award={selectedAward} size={168} />
            <AppText align="center">{selectedAward.description}</AppText>
            <Badge
              tint="green"
              label={`Earned on ${formatDate(selectedAward.earnedAt)}`}
            />
          </View>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    padding: SPACING.xs,
  },
  cell: {
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  name: { marginTop: SPACING.sm },
  detail: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.lg },
});
