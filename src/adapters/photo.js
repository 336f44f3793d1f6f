import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { AdapterError } from './AdapterError';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.85;

const ERROR_CODE_BY_PICKER_CODE = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
};

export const photo = {
  /**
   * @param {'camera' | 'library'} source
   * @returns {Promise<{uri: string, name: string, type: string} | null>} A square
   *   JPEG to pass to `FormData.append`, or null when the user cancels.
   * @throws {AdapterError} `permission_denied`, `camera_unavailable` or `failed`.
   */
  async pickPhoto(source) {
    const response =
      source === 'camera'
        ? await launchCamera({ mediaType: 'photo', cameraType: 'front' })
        : await launchImageLibrary({ mediaType: 'photo' });
    if (response.didCancel) {
      return null;
    }
    if (response.errorCode) {
      const code = ERROR_CODE_BY_PICKER_CODE[response.errorCode] ?? 'failed';
      throw new AdapterError(code, response);
    }
    try {
      const uri = await saveSquareJpeg(response.assets[0].uri);
      return { uri, name: 'photo.jpg', type: 'image/jpeg' };
    } catch (error) {
      throw new AdapterError('failed', error);
    }
  },
};

async function saveSquareJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  // crop() works on the decoded image, whose size reflects the EXIF orientation.
  const { width, height } = await context.renderAsync();
  const cropSide = Math.min(width, height);
  const outputSide = Math.min(cropSide, MAX_SIDE_PIXELS);
  const image = await context
    .crop({
      originX: Math.floor((width - cropSide) / 2),
      originY: Math.floor((height - cropSide) / 2),
      width: cropSide,
      height: cropSide,
    })
    .resize({ width: outputSide, height: outputSide })
    .renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return uri;
}
