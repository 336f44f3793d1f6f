import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SIZES, SPACING } from '../../theme';
import PullToRefresh from './PullToRefresh';

// Keeps the focused field and its error message above the screen's footer.
const KEYBOARD_OFFSET = SIZES.button + 2 * SPACING.md + SIZES.touchTarget;

/** The scrolling content of a Screen, with the standard margins and gaps. */
export default function ScrollContent({ onRefresh, contentStyle, children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxxl,
  },
});
