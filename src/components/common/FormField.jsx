import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { countCharacters } from '../../utils/text';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldMessage from './FieldMessage';

function getReturnKeyProps(form, nextField) {
  return nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: 'done', onSubmitEditing: form.submit };
}

/**
 * A labelled input for the field `name` of a useApiForm `form`. The return key moves to
 * `nextField`, or submits. `characterLimit` shows a counter and never cuts pasted text.
 */
export default function FormField({
  form,
  name,
  rules,
  label,
  hint,
  icon: Icon,
  characterLimit,
  nextField,
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules,
  });
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(field.value);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color={COLORS.textLabel} style={styles.label}>
          {label}
        </AppText>
        {characterLimit && (
          <AppText
            variant="caption"
            color={
              characterCount > characterLimit
                ? COLORS.danger
                : COLORS.textSecondary
            }
          >
            {characterCount}/{characterLimit}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        {Icon && <Icon size={18} color={COLORS.textSecondary} />}
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...(!inputProps.multiline && getReturnKeyProps(form, nextField))}
          {...inputProps}
        />
      </View>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger },
  input: { flex: 1, minHeight: SIZES.input },
  multiline: {
    minHeight: 124,
    paddingVertical: SPACING.card,
    textAlignVertical: 'top',
  },
});
