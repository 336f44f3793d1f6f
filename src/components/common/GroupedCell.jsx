import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';

/** One row of a virtualized list, drawn so that the rows together look like a RowGroup. */
export default function GroupedCell({ isFirst, isLast, children }) {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
