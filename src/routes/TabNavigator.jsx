import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFollowUpNotifications } from '../hooks/useFollowUps';
import { useLiveUpdates, usePushNotifications } from '../hooks/usePush';
import { useUnreadCounts } from '../hooks/useUnreadCounts';
import HomeScreen from '../screens/home/HomeScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import MeScreen from '../screens/profile/MeScreen';
import ReferralsScreen from '../screens/referrals/ReferralsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

export default function TabNavigator() {
  const { messageCount } = useUnreadCounts();
  useLiveUpdates();
  usePushNotifications();
  useFollowUpNotifications();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Referrals" component={ReferralsScreen} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarBadge: messageCount }}
      />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
