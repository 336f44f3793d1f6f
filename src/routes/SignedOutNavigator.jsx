import CodeEntryScreen from '../screens/auth/CodeEntryScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { Stack, useStackOptions } from './Stack';

export default function SignedOutNavigator() {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
