import { AppState, DeviceEventEmitter } from 'react-native';

import { deviceEvents } from './deviceEvents';
import { phone } from './test/phone';

const settle = () => new Promise(setImmediate);
const appBecomes = (state) => AppState.addEventListener.mock.calls.forEach(([, on]) => on(state));

beforeEach(() => {
  AppState.addEventListener.mockClear();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
});

test('connectivity is told at once and at each change, with no call to Google', async () => {
  const listener = jest.fn();
  const stop = deviceEvents.onConnectivity(listener);
  await settle();
  expect(listener).toHaveBeenLastCalledWith(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);

  expect(fetch).not.toHaveBeenCalled();
  stop();
});

test('a change that was missed in the background is read on coming back', async () => {
  const listener = jest.fn();
  const stop = deviceEvents.onConnectivity(listener);
  await settle();

  phone.isConnected = false;
  appBecomes('active');
  await settle();

  expect(listener).toHaveBeenLastCalledWith(false);
  stop();
});

test('only becoming active counts as coming to the foreground', () => {
  const listener = jest.fn();
  deviceEvents.onForeground(listener);

  ['inactive', 'background', 'active'].forEach(appBecomes);

  expect(listener).toHaveBeenCalledTimes(1);
});
