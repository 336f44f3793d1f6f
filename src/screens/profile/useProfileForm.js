import { useApiForm } from '../../hooks/useApiForm';
import { useProfile } from '../../hooks/useProfile';
import { formatPhone } from '../../utils/phone';

/** The form behind ProfileForm, filled in from the saved profile. */
export function useProfileForm(onSubmit) {
  const profile = useProfile().data;
  return useApiForm({
    values: {
      name: profile.name,
      title: profile.title,
      bio: profile.bio,
      publicPhone: formatPhone(profile.publicPhone ?? ''),
      instagramUrl: profile.instagramUrl ?? '',
      facebookUrl: profile.facebookUrl ?? '',
      linkedinUrl: profile.linkedinUrl ?? '',
    },
    onSubmit,
  });
}
