import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { COLORS, SIZES } from '../../theme';

const TABS = [
  { source: 'phone', label: 'Phone contacts' },
  { source: 'saved', label: 'Saved contacts' },
];

function ContactSourceTabs({ value, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ source, label }) => {
        const isSelected = source === value;
        return (
          <Touchable
            key={source}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(source)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? COLORS.link : COLORS.textSecondary}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export default memo(ContactSourceTabs);

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.transparent,
  },
  selectedTab: { borderBottomColor: COLORS.accent },
});
