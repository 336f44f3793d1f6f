import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import { useUpdateProfile } from '../../hooks/useProfile';
import ProfileForm from './ProfileForm';
import { useProfileForm } from './useProfileForm';

export default function EditProfileScreen({ navigation }) {
  const updateProfile = useUpdateProfile({ successMessage: 'Profile saved' });
  const form = useProfileForm(async profile => {
    await updateProfile.mutateAsync(profile);
    navigation.popTo('Tabs', { screen: 'Home' });
  });

  return (
    <Screen
      title="Edit profile"
      footer={
        <Button
          label="Save profile"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ProfileForm form={form} />
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
