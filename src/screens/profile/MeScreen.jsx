import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import FocusedStatusBar from '../../components/common/FocusedStatusBar';
import GradientPanel from '../../components/common/GradientPanel';
import OfflineBanner from '../../components/common/OfflineBanner';
import { useProfile } from '../../hooks/useProfile';
import { COLORS, SPACING } from '../../theme';
import MeMenu from './MeMenu';

export default function MeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const { name, photoUrl } = useProfile().data;
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <FocusedStatusBar barStyle="light-content" />
      <ScrollView
        bounces={false}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        <GradientPanel
          style={[styles.panel, { paddingTop: insets.top + SPACING.sm }]}
        >
          <Avatar name={name} photoUrl={photoUrl} size={76} tint="teal" />
          <AppText
            role="heading"
            variant="title"
            color={COLORS.textInverse}
            align="center"
          >
            {name}
          </AppText>
          <Button
            isCompact
            label="Edit profile"
            icon={Pencil}
            variant="onPanel"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </GradientPanel>
        <OfflineBanner />
        <MeMenu />
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  panel: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
    borderRadius: 0,
  },
  // Keeps the light status bar legible once the white rows scroll under it.
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: COLORS.navy,
  },
});
