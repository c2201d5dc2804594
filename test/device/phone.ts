/**
 * Starts a fresh React Native on the given platform with these native modules,
 * so that each library's real JavaScript runs on top of them.
 */
export function startPhone(os, nativeModules = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, nativeModules);
  return {
    reactNative,
    load: adapter => require(`../../src/services/device/${adapter}`),
  };
}

export const eventEmitter = { addListener() {}, removeListeners() {} };
