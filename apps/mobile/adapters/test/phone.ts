import { harshStorage } from '../../test/harshStorage';

import { expoModules } from './expoModules';

const justInstalled = () => ({
  permissions: { location: 'unasked', notifications: 'unasked' },
  /** What the player says to a prompt. */
  answer: 'granted',
  isLocationOn: true,
  lastPosition: null,
  findPosition: jest.fn(() => new Promise(() => {})),
  channels: new Map(),
  shown: [],
  scheduled: new Map(),
  lastTap: null,
  launchUrl: null,
  tasks: new Map(),
  browsed: [],
  isConnected: true,
});

/**
 * A phone's native side, beneath the real JavaScript of each library. Every test gets a fresh one,
 * which outlives `jest.resetModules()` as a phone outlives the app's process.
 */
export const phone = justInstalled();
beforeEach(() => void Object.assign(phone, justInstalled()));

/** The Expo modules of the running process, by name. */
export const nativeModules = {};

const core = jest.requireMock('expo-modules-core');
const presetModule = core.requireNativeModule;
core.requireNativeModule = (name) => {
  // The preset poses as Expo Go, where background tasks do not run.
  if (name === 'ExpoGo') return null;
  const functions = expoModules(phone, core.Platform.OS)[name];
  if (!functions) return presetModule(name);
  nativeModules[name] = Object.assign(new core.NativeModule(), functions, {
    __expo_module_name__: name,
  });
  return nativeModules[name];
};
jest.doMock('expo-modules-core', () => core);

const disk = new Map();
beforeEach(() => disk.clear());
jest.doMock('@react-native-async-storage/async-storage', () => harshStorage(disk));

jest.doMock('@react-native-community/netinfo', () => {
  const { RNCNetInfo } = jest.requireActual('react-native').NativeModules;
  RNCNetInfo.configure = jest.fn();
  RNCNetInfo.getCurrentState = async () => ({ isConnected: phone.isConnected });
  return jest.requireActual('@react-native-community/netinfo');
});

jest.doMock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.doMock('react-native-maps', () => {
  const { UIManager } = jest.requireActual('react-native');
  UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
  return jest.requireActual('react-native-maps');
});

/** Taps a notification, whether or not the app is listening. */
export function tap({ identifier, content }) {
  phone.lastTap = { notification: { request: { identifier, content } } };
  nativeModules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', phone.lastTap);
}

export const positionAt = ({ lat, lng }, { ageMs = 0, accuracy = 8 } = {}) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
  timestamp: Date.now() - ageMs,
});
