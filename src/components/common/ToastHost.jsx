import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsSheetOpen,
  selectToast,
  toastDismissed,
} from '../../store/toastSlice';
import { COLORS, RADII, SHADOWS, SPACING, TINTS } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const DURATION_MS = 5000;
// Clears the tab bar's center button and a screen's footer.
const BOTTOM_OFFSET = 88;
const TONES = {
  success: { Icon: CircleCheck, tint: TINTS.green },
  error: { Icon: CircleAlert, tint: TINTS.red },
  info: { Icon: Info, tint: TINTS.blue },
};

export default function ToastHost() {
  const toast = useSelector(selectToast);
  const isSheetOpen = useSelector(selectIsSheetOpen);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => dispatch(toastDismissed()), DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }

  function openRoute() {
    dispatch(toastDismissed());
    navigation.navigate(toast.route.name, toast.route.params);
  }

  // At the bottom, a toast would cover the buttons of a sheet.
  const position = isSheetOpen
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const { Icon, tint } = TONES[toast.tone];
  const content = (
    <View role="status" style={styles.toast}>
      <Icon size={20} color={tint.background} />
      <AppText
        variant="bodyStrong"
        color={COLORS.textInverse}
        style={styles.message}
      >
        {toast.message}
      </AppText>
      {toast.route && <ChevronRight size={18} color={COLORS.textInverse} />}
    </View>
  );

  return (
    <KeyboardStickyView
      enabled={!isSheetOpen}
      offset={{ opened: insets.bottom }}
      style={[styles.host, position, !toast.route && styles.inert]}
    >
      {toast.route ? (
        <Touchable aria-label={toast.message} onPress={openRoute}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.screen, right: SPACING.screen },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.card,
    borderRadius: RADII.button,
    backgroundColor: COLORS.surfaceDark,
    ...SHADOWS.overlay,
  },
  message: { flex: 1 },
});
