import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';

/** The circle of a checkbox or radio row. The row carries the role and the state. */
export default function SelectionMark({ isSelected }) {
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && (
        <Check size={14} color={COLORS.textInverse} strokeWidth={2.5} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: COLORS.icon,
  },
  selected: { borderColor: COLORS.teal, backgroundColor: COLORS.teal },
});
