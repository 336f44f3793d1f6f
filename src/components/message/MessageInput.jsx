import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING, TYPOGRAPHY } from '../../theme';
import {
  FIRST_NAME,
  insertPlaceholder,
  LINK,
  MAX_BODY_LENGTH,
} from '../../utils/placeholders';
import { countCharacters } from '../../utils/text';
import AppText from '../common/AppText';
import AppTextInput from '../common/AppTextInput';
import Chip from '../common/Chip';
import FieldMessage from '../common/FieldMessage';

const PLACEHOLDER_BUTTONS = [
  { label: 'First name', placeholder: FIRST_NAME },
  { label: 'Link', placeholder: LINK },
];

/** The input of a request's text, with buttons that insert a placeholder at the cursor. */
export default function MessageInput({
  value,
  error,
  onChangeText,
  ...inputProps
}) {
  const selectionRef = useRef(null);

  function insertAtCursor(placeholder) {
    const selection = selectionRef.current ?? {
      start: value.length,
      end: value.length,
    };
    const body = insertPlaceholder(value, placeholder, selection);
    const cursorIndex = selection.end + body.length - value.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    onChangeText(body);
  }

  function storeSelection({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
  }

  return (
    <View>
      <AppTextInput
        multiline
        aria-label="Message"
        placeholder="Write your message"
        scrollEnabled={false}
        value={value}
        onChangeText={onChangeText}
        onSelectionChange={storeSelection}
        style={styles.input}
        {...inputProps}
      />
      <FieldMessage error={error} />
      <View style={styles.toolbar}>
        {PLACEHOLDER_BUTTONS.map(({ label, placeholder }) => (
          <Chip
            key={placeholder}
            icon={Plus}
            label={label}
            accessibilityLabel={`Insert ${label.toLowerCase()}`}
            onPress={() => insertAtCursor(placeholder)}
          />
        ))}
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          align="right"
          style={styles.counter}
        >
          {countCharacters(value)}/{MAX_BODY_LENGTH}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    minHeight: 104,
    paddingTop: SPACING.card,
    textAlignVertical: 'top',
  },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  counter: { flexGrow: 1 },
});
