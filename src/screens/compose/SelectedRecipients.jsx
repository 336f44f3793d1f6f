import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/common/Chip';
import { SPACING } from '../../theme';
import { getDisplayName, getShortName } from '../../utils/recipients';

/** The latest choice comes first, so that it is always in view. */
export default function SelectedRecipients({ recipients, onRemove }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {[...recipients].reverse().map(recipient => (
        <Chip
          key={recipient.phone}
          icon={X}
          label={getShortName(recipient)}
          accessibilityLabel={`Remove ${getDisplayName(recipient)}`}
          onPress={() => onRemove(recipient)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
});
