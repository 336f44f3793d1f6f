import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { RADII, SPACING, TINTS } from '../../theme';
import AppText from './AppText';

/** A tinted note or warning, with an optional TextButton as its `action`. */
export default function Notice({
  message,
  icon: Icon = Info,
  tint = 'teal',
  action,
  style,
}) {
  const hasLargeText = useHasLargeText();
  const { background, foreground } = TINTS[tint];
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon size={18} color={foreground} />
      <View style={styles.body}>
        <AppText variant="detail" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {hasLargeText && action}
      </View>
      {!hasLargeText && action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.button,
  },
  body: { flex: 1 },
  message: { paddingVertical: SPACING.md },
});
