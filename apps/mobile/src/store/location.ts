import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFresh, locate, type LocationProblem } from '@/services/location/locate';
import type { Fix, LocationService } from '@/services/location/LocationService';

import { createPermission, type PermissionStore } from './permission';
import type { PreferencesStore } from './preferences';

export interface LocationStore {
  /** The position is never saved or sent. */
  store: StoreApi<{ fix: Fix | null }>;
  permission: PermissionStore;
  /** Renews the fix if it is stale. It never prompts. */
  refresh: () => Promise<Fix | LocationProblem | 'notAllowed'>;
}

export function createLocation(
  service: LocationService,
  preferences: PreferencesStore,
): LocationStore {
  const store: LocationStore['store'] = createStore<{ fix: Fix | null }>(() => ({ fix: null }));
  const permission = createPermission('location', service, preferences);

  /** With location switched off for the whole phone, iOS reports every app as denied. */
  const whyNotAllowed = async (): Promise<'switchedOff' | 'notAllowed'> =>
    (await service.isSwitchedOn()) ? 'notAllowed' : 'switchedOff';

  async function refresh(): ReturnType<LocationStore['refresh']> {
    const freshFix = (): Fix | null => {
      const { fix } = store.getState();
      return fix && isFresh(fix) && permission.isGranted() ? fix : null;
    };
    const found =
      freshFix() ?? (permission.isGranted() ? await locate(service) : await whyNotAllowed());
    // A stale fix would give wrong distances, so a failure drops it.
    store.setState({ fix: typeof found === 'string' ? freshFix() : found });
    return found;
  }

  return { store, permission, refresh };
}
