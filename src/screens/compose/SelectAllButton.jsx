import { StyleSheet } from 'react-native';
import TextButton from '../../components/common/TextButton';
import { useCapabilities } from '../../hooks/useCapabilities';
import { SPACING } from '../../theme';
import { MAX_RECIPIENT_COUNT } from '../../utils/recipients';

// Fewer are as quick to tap, and the button would take a row's space above the keyboard.
const MIN_CONTACT_COUNT = 5;

/** Selects a whole search result, such as every contact with "Customer" in its name. */
export default function SelectAllButton({ contacts, onSelect }) {
  const { hasSms } = useCapabilities();
  if (
    !hasSms ||
    contacts.length < MIN_CONTACT_COUNT ||
    contacts.length > MAX_RECIPIENT_COUNT
  ) {
    return null;
  }
  return (
    <TextButton
      label={`Select all ${contacts.length}`}
      onPress={() => onSelect(contacts)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', paddingHorizontal: SPACING.card },
});
