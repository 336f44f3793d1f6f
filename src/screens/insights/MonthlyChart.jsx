import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import SectionTitle from '../../components/common/SectionTitle';
import { COLORS, RADII, SPACING } from '../../theme';
import { formatCount } from '../../utils/text';

const MAX_BAR_HEIGHT = 112;
// With more columns than this, only a month's initial fits under its bar.
const MAX_NAMED_MONTH_COUNT = 6;
const MAX_FONT_SCALE = 1.3;

function MonthColumn({ month, maxCount, labelFormat }) {
  const { referralCount, saleCount } = month;
  // parseISO reads a date in local time, where `new Date` would read it in UTC.
  const startDate = parseISO(month.startDate);
  const getBarHeight = count => (count / maxCount) * MAX_BAR_HEIGHT;

  return (
    <View
      accessible
      role="img"
      aria-label={`${format(startDate, 'MMMM yyyy')}: ${formatCount(referralCount, 'referral')}, ${saleCount} sold`}
      style={styles.column}
    >
      <AppText
        variant="captionStrong"
        color={referralCount > 0 ? COLORS.text : COLORS.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {referralCount}
      </AppText>
      <View style={[styles.bar, { height: getBarHeight(referralCount) }]}>
        <View style={[styles.soldBar, { height: getBarHeight(saleCount) }]} />
      </View>
      <AppText
        variant="caption"
        align="center"
        color={COLORS.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.axisLabel}
      >
        {format(startDate, labelFormat)}
      </AppText>
    </View>
  );
}

function LegendItem({ color, label }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption" color={COLORS.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

export default function MonthlyChart({ months }) {
  const maxCount = Math.max(...months.map(month => month.referralCount), 1);
  const labelFormat = months.length > MAX_NAMED_MONTH_COUNT ? 'MMMMM' : 'MMM';

  return (
    <>
      <SectionTitle title="Referrals by month" />
      <Card>
        <View style={styles.columns}>
          {months.map(month => (
            <MonthColumn
              key={month.startDate}
              month={month}
              maxCount={maxCount}
              labelFormat={labelFormat}
            />
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          <LegendItem color={COLORS.accent} label="Referrals" />
          <LegendItem color={COLORS.navy} label="Those that became sales" />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: '62%',
    maxWidth: 44,
    justifyContent: 'flex-end',
    marginTop: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: COLORS.accent,
    overflow: 'hidden',
  },
  soldBar: { backgroundColor: COLORS.navy },
  axisLabel: {
    alignSelf: 'stretch',
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
