import { useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import { COLORS, SPACING } from '../../theme';
import { getFirstName } from '../../utils/names';

function getGreeting() {
  const hour = new Date().getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export default function Greeting({ profile: { name, photoUrl } }) {
  const [greeting, setGreeting] = useState(getGreeting);

  // Home stays mounted while the app spends hours in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setGreeting(getGreeting()),
    );
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.row}>
      <Avatar name={name} photoUrl={photoUrl} size={38} tint="teal" />
      <View accessible role="heading" style={styles.text}>
        <AppText
          variant="caption"
          color={COLORS.textSecondary}
          maxFontSizeMultiplier={1.4}
        >
          {greeting}
        </AppText>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {getFirstName(name)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
