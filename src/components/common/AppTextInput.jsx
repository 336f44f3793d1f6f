import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../theme';

/** A bare input. Inside a sheet, it is the kind that lifts the sheet above the keyboard. */
export default function AppTextInput({ style, ...inputProps }) {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={COLORS.textSecondary}
      cursorColor={COLORS.teal}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TYPOGRAPHY.input, minWidth: 0, padding: 0, color: COLORS.text },
});
