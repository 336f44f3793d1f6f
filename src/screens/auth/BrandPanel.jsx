import Award from 'lucide-react-native/icons/award';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import GradientPanel from '../../components/common/GradientPanel';
import { COLORS, RADII, SPACING } from '../../theme';

const CARD_OVERLAP = 60;
const WINDOW_HEIGHT_RATIO = 0.42;

export default function BrandPanel() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <GradientPanel
      style={[
        styles.panel,
        {
          minHeight: height * WINDOW_HEIGHT_RATIO,
          paddingTop: insets.top + SPACING.lg,
        },
      ]}
    >
      <View style={styles.logoRow}>
        <View style={styles.logo}>
          <Award size={28} color={COLORS.navy} />
        </View>
        <AppText variant="hero" color={COLORS.textInverse}>
          Saakh
        </AppText>
      </View>
      <AppText variant="display" color={COLORS.textInverse}>
        {'Your good name,\nworking for you.'}
      </AppText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    gap: SPACING.xl,
    marginTop: -SPACING.md,
    marginHorizontal: -SPACING.screen,
    marginBottom: -CARD_OVERLAP,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: CARD_OVERLAP + SPACING.sm,
    borderRadius: 0,
  },
  logoRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  logo: {
    padding: 10,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
});
