import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TINTS } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** Pill filter over `options` of `{value, label}`. It scrolls if large text overflows it. */
export default function SegmentedControl({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="label"
                color={isSelected ? COLORS.textInverse : TINTS.gray.foreground}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
  },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    padding: 3,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  selectedPill: { borderRadius: RADII.pill, backgroundColor: COLORS.navy },
});
