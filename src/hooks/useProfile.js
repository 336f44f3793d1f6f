import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { QUERY_KEYS } from '../api/queryKeys';
import {
  deletePhoto,
  getProfile,
  updateProfile,
  uploadPhoto,
} from '../services/profileService';
import { useApiMutation } from './useApiMutation';

export function useProfile() {
  return useQuery({ queryKey: QUERY_KEYS.profile, queryFn: getProfile });
}

/** A mutation whose response is the new profile. */
function useProfileMutation(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    invalidatedKeys: [QUERY_KEYS.home],
    async onSuccess(profile) {
      // A read that started before the change would overwrite its result.
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.profile });
      queryClient.setQueryData(QUERY_KEYS.profile, profile);
    },
  });
}

export function useUpdateProfile({ successMessage } = {}) {
  return useProfileMutation({ mutationFn: updateProfile, successMessage });
}

/** `progress` is the uploaded fraction of the photo, from 0 to 1. */
export function useUploadPhoto() {
  const [progress, setProgress] = useState(0);
  const mutation = useProfileMutation({
    mutationFn: photo => uploadPhoto(photo, setProgress),
    onMutate: () => setProgress(0),
    successMessage: 'Photo saved',
  });
  return { ...mutation, progress };
}

export function useDeletePhoto() {
  return useProfileMutation({
    mutationFn: deletePhoto,
    successMessage: 'Photo removed',
  });
}
