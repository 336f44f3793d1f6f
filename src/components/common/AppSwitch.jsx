import { Switch } from 'react-native';
import { COLORS } from '../../theme';

const TRACK_COLORS = { false: COLORS.icon, true: COLORS.teal };

/** The platform's switch in the app's colors. `label` is the accessibility label. */
export default function AppSwitch({ label, ...switchProps }) {
  return (
    <Switch
      aria-label={label}
      trackColor={TRACK_COLORS}
      thumbColor={COLORS.surface}
      ios_backgroundColor={TRACK_COLORS.false}
      {...switchProps}
    />
  );
}
