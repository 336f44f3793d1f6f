import { StyleSheet, Switch } from 'react-native';
import { COLORS, SPACING } from '../../theme';

const TRACK_COLORS = { false: COLORS.icon, true: COLORS.teal };

/** The platform's switch in the app's colors. `label` is the accessibility label. */
export default function AppSwitch({ label, value, ...switchProps }) {
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      accessibilityState={{ checked: value }}
      value={value}
      hitSlop={SPACING.md}
      trackColor={TRACK_COLORS}
      thumbColor={COLORS.surface}
      ios_backgroundColor={TRACK_COLORS.false}
      style={styles.control}
      {...switchProps}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch aligns itself to the top of a row.
  control: { alignSelf: 'center' },
});
