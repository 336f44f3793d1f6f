import { useProfile } from '../hooks/useProfile';
import ProfileSetupScreen from '../screens/profile/ProfileSetupScreen';
import StartupScreen from '../screens/root/StartupScreen';
import PasskeyOfferSheet from '../screens/settings/PasskeyOfferSheet';
import OutboxSync from './OutboxSync';
import { Stack, useStackOptions } from './Stack';
import { STACK_SCREENS } from './stackScreens';
import TabNavigator from './TabNavigator';

export default function SignedInNavigator() {
  const screenOptions = useStackOptions();
  const profileQuery = useProfile();

  if (!profileQuery.data) {
    return <StartupScreen query={profileQuery} />;
  }
  const isPublished = profileQuery.data.publicUrl !== null;
  return (
    <>
      {isPublished && <OutboxSync />}
      {isPublished && <PasskeyOfferSheet />}
      <Stack.Navigator screenOptions={screenOptions}>
        {isPublished ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(STACK_SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </>
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
      </Stack.Navigator>
    </>
  );
}
