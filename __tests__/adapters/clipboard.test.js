import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/adapters/clipboard';

// An Expo module is a JSI object, so NativeModules cannot supply a fake for it.
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copyText writes the text unchanged', async () => {
  await clipboard.copyText('sample.user@okaxis');

  expect(setStringAsync).toHaveBeenCalledWith('sample.user@okaxis');
});
