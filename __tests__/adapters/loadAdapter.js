/**
 * Loads a fresh copy of an adapter over fake native modules, so that the device
 * library's own JavaScript (validation, defaults, error mapping) still runs.
 *
 * @param {string} name A file and its export in src/adapters/.
 * @param {'android' | 'ios'} platform
 * @param {Record<string, object>} nativeModules
 */
export function loadAdapter(name, platform, nativeModules) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(platform === 'android' ? 35 : '18.0');
  Object.assign(NativeModules, nativeModules);
  return require(`../../src/adapters/${name}`)[name];
}

/** Sends a native event to the most recently loaded adapter. */
export function emitNativeEvent(eventName, payload) {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}

export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}
