import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useConnectivity';
import { COLORS, SPACING } from '../../theme';
import AppText from './AppText';

export default function OfflineBanner({
  message = "You're offline. Reconnect to see and save changes.",
}) {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={COLORS.textInverse} />
      <AppText
        variant="detail"
        color={COLORS.textInverse}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 10,
    backgroundColor: COLORS.surfaceDark,
  },
  message: { flex: 1 },
});
