import { allRetailers } from '@/services/catalog/retailerColumns';
import { createRuntime } from '@/store/createRuntime';

import { memorySyncClient, recordingNotifier, recordingPush } from './doubles';
import { harshStorage } from './harshStorage';

/** Starts the app without its screens. Launch again on the same `disk` to restart it. */
export async function launch({ server = {}, disk, ...services } = {}) {
  const device = {};
  const runtime = createRuntime({
    deviceLanguage: 'en',
    deviceEvents: {
      onConnectivity: (listener) => (device.setOnline = listener),
      onForeground: (listener) => (device.comeToFront = listener),
    },
    storage: harshStorage(disk),
    syncClient: memorySyncClient(server),
    push: recordingPush(),
    notifier: recordingNotifier(),
    location: { readPermission: async () => ({ granted: false, canAskAgain: true }) },
    ...services,
  });
  await runtime.ready;
  const state = () => runtime.synced.store.getState();
  return {
    ...runtime.services,
    ...runtime,
    ...device,
    disk: runtime.services.storage.disk,
    state,
    retailers: () => state().catalog && allRetailers(state().catalog.columns),
  };
}

/** Lets work that the app started by itself finish. None of the doubles waits for anything. */
export async function settle() {
  for (let turn = 0; turn < 3; turn++) await new Promise((resolve) => setTimeout(resolve));
}

export async function launchOnboarded(options, preferences = {}) {
  const app = await launch(options);
  await app.preferences.set({ onboardingDone: true, ...preferences });
  await app.catchUp();
  return app;
}

/** Fixes the date for every test of the file; timers keep running. */
export function setDate(now) {
  beforeEach(() => jest.useFakeTimers({ now, advanceTimers: 1 }));
  afterEach(() => jest.useRealTimers());
}
