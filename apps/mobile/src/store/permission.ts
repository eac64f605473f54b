import type { Preferences } from '@sorte-perto/domain/player';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NeedsPermission, PermissionReading } from '@/services/Permission';
import { withItem } from '@/utils/lists';

import type { PreferencesStore } from './preferences';

/** "Not now" leaves a permission undecided. */
type PermissionState = 'undecided' | 'granted' | 'denied';

export interface PermissionStore {
  store: StoreApi<PermissionState>;
  isGranted: () => boolean;
  /** The player can change it in the system settings at any time. */
  refresh: () => Promise<void>;
  request: () => Promise<boolean>;
}

export function createPermission(
  name: Preferences['refusedPermissions'][number],
  service: NeedsPermission,
  preferences: PreferencesStore,
): PermissionStore {
  const store = createStore<PermissionState>(() => 'undecided');
  const isGranted = (): boolean => store.getState() === 'granted';

  async function settle(reading: Promise<PermissionReading>, asked: boolean): Promise<void> {
    const answer = await reading.catch(() => null);
    if (!answer) return;
    const { refusedPermissions } = preferences.get();
    const wasRefused = refusedPermissions.includes(name);
    const refused = !answer.granted && (asked || wasRefused);
    if (answer.granted) store.setState('granted');
    else store.setState(refused || !answer.canAskAgain ? 'denied' : 'undecided');
    if (refused !== wasRefused) {
      await preferences.set({ refusedPermissions: withItem(refusedPermissions, name, refused) });
    }
  }

  return {
    store,
    isGranted,
    refresh: () => settle(service.readPermission(), false),
    async request() {
      if (!isGranted()) await settle(service.requestPermission(), true);
      return isGranted();
    },
  };
}
