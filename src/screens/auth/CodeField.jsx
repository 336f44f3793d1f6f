import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/common/AppText';
import FieldMessage from '../../components/common/FieldMessage';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { normalizeTypedText } from '../../utils/text';

const CODE_LENGTH = 6;

/** Six boxes drawn under one transparent input, so that paste and autofill work as usual. */
export default function CodeField({ form }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });

  function changeCode(text) {
    const code = normalizeTypedText(text)
      .replace(/\D/g, '')
      .slice(0, CODE_LENGTH);
    const isNewCompleteCode =
      code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewCompleteCode) {
      form.submit();
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === field.value.length && styles.activeBox,
              fieldState.invalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.5}>
              {field.value[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          ref={field.ref}
          aria-label="6-digit code"
          value={field.value}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    minHeight: SIZES.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
  },
  activeBox: { borderWidth: 2, borderColor: COLORS.accent },
  invalidBox: { borderColor: COLORS.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: COLORS.transparent,
  },
});
