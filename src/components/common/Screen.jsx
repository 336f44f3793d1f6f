import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../theme';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of a screen: header, offline banner, a fixed `toolbar` for filters or search, the
 * content, and a `footer` that stays above the keyboard.
 */
export default function Screen({
  title,
  headerAction,
  isRoot,
  offlineMessage,
  toolbar,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} action={headerAction} isRoot={isRoot} />
      <OfflineBanner message={offlineMessage} />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.content, !footer && { paddingBottom: bottomInset }]}>
        {children}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  toolbar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  content: { flex: 1 },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
