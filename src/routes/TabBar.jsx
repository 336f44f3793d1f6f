import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import CountBadge from '../components/common/CountBadge';
import Touchable from '../components/common/Touchable';
import { COLORS, RADII, SHADOWS, SIZES } from '../theme';

const TAB_ICONS = {
  Home: House,
  Referrals: Users,
  Inbox: MessageCircle,
  Me: User,
};
const CENTER_BUTTON_OVERHANG = 18;

function TabButton({ name, isSelected, unreadCount, onPress, style }) {
  const Icon = TAB_ICONS[name];
  const color = isSelected ? COLORS.navy : COLORS.textSecondary;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount ? `${name}, ${unreadCount} unread` : name}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <Icon size={22} color={color} />
      <AppText
        variant={isSelected ? 'tabActive' : 'tab'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </AppText>
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

export default function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name}
            isSelected={index === state.index}
            unreadCount={descriptors[route.key].options.tabBarBadge}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={
              index === state.routes.length / 2 && styles.afterCenterButton
            }
          />
        ))}
      </View>
      <Touchable
        aria-label="New request"
        onPress={() => navigation.navigate('Compose')}
        style={styles.centerButton}
      >
        <Plus size={26} color={COLORS.textInverse} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the overhang, so that the whole center button receives touches.
  container: {
    marginTop: -CENTER_BUTTON_OVERHANG,
    paddingTop: CENTER_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: {
    width: '20%',
    minHeight: SIZES.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  afterCenterButton: { marginLeft: '20%' },
  badge: { position: 'absolute', top: 3, left: '54%' },
  centerButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: SIZES.centerButton,
    height: SIZES.centerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.navy,
    ...SHADOWS.button,
  },
});
