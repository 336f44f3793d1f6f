import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import AppTextInput from './AppTextInput';
import IconButton from './IconButton';

export default function SearchField({
  placeholder,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  return (
    <View style={[styles.frame, style]}>
      <Search size={18} color={COLORS.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          isPlain
          icon={X}
          label="Clear search"
          color={COLORS.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: COLORS.track,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget },
});
