import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import TextButton from '../../components/common/TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useUpdateProfile } from '../../hooks/useProfile';
import SignOutSheet from '../settings/SignOutSheet';
import ProfileForm from './ProfileForm';
import { useProfileForm } from './useProfileForm';

/** SignedInNavigator replaces this screen with Home once the profile has a public page. */
export default function ProfileSetupScreen() {
  const updateProfile = useUpdateProfile();
  const signOutSheet = useDisclosure();
  const form = useProfileForm(updateProfile.mutateAsync);

  return (
    <Screen
      isRoot
      title="Set up your profile"
      headerAction={<TextButton label="Sign out" onPress={signOutSheet.open} />}
      footer={
        <Button
          label="Publish my profile"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ProfileForm form={form} />
      <SignOutSheet
        isOpen={signOutSheet.isOpen}
        message="Your profile isn't published yet, so what you typed here won't be kept."
        onClose={signOutSheet.close}
      />
    </Screen>
  );
}
