import { createFakeAdapters } from '../../dev/fakes';
import { deviceAdapters } from '../../src/adapters';

// These libraries throw at import without their native modules.
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {},
  onBackgroundEvent() {},
  onForegroundEvent() {},
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

test.each(Object.keys(deviceAdapters))(
  'the %s fake has every method of its adapter',
  name => {
    const expectedMethodNames = Object.keys(deviceAdapters[name]);

    expect(Object.keys(createFakeAdapters()[name])).toEqual(
      expect.arrayContaining(expectedMethodNames),
    );
  },
);
