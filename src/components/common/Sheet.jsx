import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useBackPress } from '../../hooks/useBackPress';
import { sheetClosed, sheetOpened } from '../../store/toastSlice';
import { COLORS, RADII, SPACING } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function OpenSheet({ title, onClose, children }) {
  const modalRef = useRef(null);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    return () => modal.dismiss();
  }, []);

  useEffect(() => {
    dispatch(sheetOpened());
    return () => dispatch(sheetClosed());
  }, [dispatch]);

  useBackPress(onClose);

  function handleDismiss() {
    // The ref is null if the parent closed this sheet, and it may have opened another since.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="header" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              isPlain
              icon={X}
              label="Close"
              color={COLORS.textSecondary}
              onPress={onClose}
            />
          </View>
          {children}
          <View style={{ height: insets.bottom }} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet, as tall as its content. The children mount when it opens and render in a
 * portal, so a form's state belongs in a child component.
 */
export default function Sheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.background,
  },
  handle: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.controlBorder,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});
