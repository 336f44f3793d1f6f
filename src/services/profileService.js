import { http } from '../api/client';

/** @import { ProfileInput, ProfileOutput } from '../api/schema' */

/** @type {() => Promise<ProfileOutput>} */
export const getProfile = () => http.get('/profile');

/** @type {(profile: ProfileInput) => Promise<ProfileOutput>} */
export const updateProfile = profile => http.put('/profile', profile);

/**
 * @param {{uri: string, name: string, type: string}} photo
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<ProfileOutput>}
 */
export function uploadPhoto(photo, onProgress) {
  const body = new FormData();
  body.append('photo', photo);
  return http.put('/profile/photo', body, {
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** @type {() => Promise<ProfileOutput>} */
export const deletePhoto = () => http.delete('/profile/photo');
