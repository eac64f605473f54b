import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRuntime } from '@/store/createRuntime';

import { deviceEvents } from '../deviceEvents';

/** The app's logic before onboarding, over the adapters given. Any other permission is refused. */
export async function startRuntime(adapters) {
  const readPermission = async () => ({ granted: false, canAskAgain: false });
  const runtime = createRuntime({
    deviceLanguage: 'pt',
    deviceEvents,
    storage: AsyncStorage,
    location: { readPermission },
    notifier: { readPermission, nameChannels: async () => {}, schedule: async () => {} },
    ...adapters,
  });
  await runtime.ready;
  await new Promise(setImmediate);
  return runtime;
}
