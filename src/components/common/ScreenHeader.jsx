import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import FocusedStatusBar from './FocusedStatusBar';
import IconButton from './IconButton';

/** `title` is a string or an element. A root screen has a larger title and no Back button. */
export default function ScreenHeader({ title, action, isRoot = false }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FocusedStatusBar />
      <View style={styles.row}>
        {!isRoot && (
          <IconButton
            isPlain
            icon={ArrowLeft}
            label="Back"
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={isRoot ? 'title' : 'header'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  row: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -6 },
  title: { flex: 1 },
});
