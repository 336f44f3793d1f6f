import { AdapterError } from '../../src/adapters/AdapterError';

export function createFakePhoto({ photoResult = 'picked' }) {
  return {
    async pickPhoto(source) {
      if (photoResult === 'cancelled') {
        return null;
      }
      if (photoResult !== 'picked') {
        throw new AdapterError(photoResult);
      }
      return {
        uri: `file:///cache/${source}.jpg`,
        name: 'photo.jpg',
        type: 'image/jpeg',
      };
    },
  };
}
