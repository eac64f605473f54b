import { nativeModules, phone } from './phone';

const BUILD = { apiUrl: 'http://127.0.0.1', platformsWithMapsKey: ['android', 'ios'] };

/** Runs the production entry from cold, as the system does. Nothing is mounted until `open`. */
export async function startProcess(api, build = {}) {
  jest.resetModules();
  const socket = { on: () => socket, connect: jest.fn(), disconnect: jest.fn() };
  jest.doMock('socket.io-client', () => ({ io: () => socket }));
  jest.doMock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {
      executionEnvironment: 'bare',
      expoConfig: { scheme: 'sorteperto', extra: { ...BUILD, ...build } },
    },
  }));
  jest.requireActual('axios').defaults.adapter = api.adapter;
  const { AppRegistry, AppState, Linking } = jest.requireActual('react-native');
  AppState.currentState = 'background';
  Linking.openURL.mockResolvedValue(true);
  Linking.getInitialURL.mockResolvedValue(phone.launchUrl);
  const registering = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  await new Promise(setImmediate);

  return {
    socket,
    Linking,

    open() {
      const [, rootComponent] = registering.mock.lastCall;
      const testing = jest.requireActual('@testing-library/react-native/pure');
      AppState.currentState = 'active';
      testing.render(jest.requireActual('react').createElement(rootComponent()));
      return testing;
    },

    runTask: () =>
      new Promise((resolve) => {
        const manager = nativeModules.ExpoTaskManager;
        const [taskName] = phone.tasks.keys();
        const { BackgroundTaskResult } = jest.requireActual('expo-background-task');
        manager.notifyTaskFinishedAsync = (_, { result }) => resolve(BackgroundTaskResult[result]);
        manager.emit(manager.EVENT_NAME, { executionInfo: { eventId: 'run', taskName } });
      }),
  };
}
