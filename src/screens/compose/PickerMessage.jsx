import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import IconTile from '../../components/common/IconTile';
import { COLORS, SPACING } from '../../theme';

/** A StateMessage that is small enough for the picker. Its children are its actions. */
export default function PickerMessage({
  icon,
  tint,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tint={tint} />
      <View>
        <AppText variant="bodyStrong" align="center">
          {title}
        </AppText>
        <AppText variant="detail" color={COLORS.textSecondary} align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
