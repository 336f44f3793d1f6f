import { loadAdapter } from './loadAdapter';

// An Expo module is a JSI object, so NativeModules cannot supply a fake for it.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_RESPONSE = {
  assets: [{ uri: 'file:///tmp/picked.heic', width: 4032, height: 3024 }],
};

function loadPhoto({
  response = PICKED_RESPONSE,
  decodedSize = { width: 4032, height: 3024 },
} = {}) {
  const picker = {
    launchCamera: jest.fn((options, callback) => callback(response)),
    launchImageLibrary: jest.fn((options, callback) => callback(response)),
  };
  const photo = loadAdapter('photo', 'ios', { ImagePicker: picker });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue({
      ...decodedSize,
      saveAsync: async ({ format }) => ({ uri: `file:///tmp/saved.${format}` }),
    }),
  };
  const { ImageManipulator } = require('expo-image-manipulator');
  ImageManipulator.manipulate.mockReturnValue(context);
  return { photo, picker, context };
}

test.each([
  ['camera', 'launchCamera'],
  ['library', 'launchImageLibrary'],
])('source %s calls %s', async (source, expectedMethod) => {
  const { photo, picker } = loadPhoto();

  await photo.pickPhoto(source);

  expect(picker[expectedMethod]).toHaveBeenCalledTimes(1);
});

test('converts a HEIC photo to a JPEG form part', async () => {
  const { photo } = loadPhoto();

  expect(await photo.pickPhoto('library')).toEqual({
    uri: 'file:///tmp/saved.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  { width: 4032, height: 3024, originX: 504, originY: 0 },
  { width: 3024, height: 4033, originX: 0, originY: 504 },
])(
  'crops the center of an image decoded as $width x $height',
  async ({ width, height, originX, originY }) => {
    const { photo, context } = loadPhoto({ decodedSize: { width, height } });

    await photo.pickPhoto('library');

    expect(context.crop).toHaveBeenCalledWith({
      originX,
      originY,
      width: 3024,
      height: 3024,
    });
  },
);

test.each([
  [3024, 1024],
  [400, 400],
])('saves a crop of %i pixels at %i pixels', async (side, expectedSide) => {
  const { photo, context } = loadPhoto({
    decodedSize: { width: side, height: side },
  });

  await photo.pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith({
    width: expectedSide,
    height: expectedSide,
  });
});

test('returns null when the user cancels', async () => {
  const { photo } = loadPhoto({ response: { didCancel: true } });

  expect(await photo.pickPhoto('camera')).toBeNull();
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'failed'],
])('maps the picker error %s to %s', async (errorCode, expectedCode) => {
  const { photo } = loadPhoto({ response: { errorCode } });

  await expect(photo.pickPhoto('camera')).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('throws failed when the image cannot be decoded', async () => {
  const { photo, context } = loadPhoto();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(photo.pickPhoto('library')).rejects.toMatchObject({
    code: 'failed',
  });
});
