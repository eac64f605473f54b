import { wordingFor } from '@/i18n/wording';
import type { Services } from '@/services/Services';

import { createAlerts, type AlertsStore } from './alerts';
import { createFavourites, type FavouritesStore } from './favourites';
import { createKeys, type KeysStore } from './keys';
import { createLocation, type LocationStore } from './location';
import { createPreferences, type PreferencesStore } from './preferences';
import type { PlayerStorage } from './savedValue';
import { createSubscription, type SubscriptionStore } from './subscription';
import { createSynced, type SyncedStore } from './synced';
import { createToasts, type ToastsStore } from './toasts';

export interface Stores {
  preferences: PreferencesStore;
  favourites: FavouritesStore;
  keys: KeysStore;
  synced: SyncedStore;
  location: LocationStore;
  subscription: SubscriptionStore;
  alerts: AlertsStore;
  toasts: ToastsStore;
}

export function createStores(services: Services): Stores {
  const toasts = createToasts();
  const playerStorage: PlayerStorage = {
    storage: services.storage,
    onProblem(problem) {
      const { t } = wordingFor(preferences.get().language);
      toasts.show({ message: t(`saving.${problem}`), isError: true });
    },
  };
  const preferences = createPreferences(playerStorage, services.deviceLanguage);
  const keys = createKeys(playerStorage);
  const synced = createSynced(services);
  return {
    preferences,
    keys,
    synced,
    toasts,
    favourites: createFavourites(playerStorage),
    location: createLocation(services.location, preferences),
    subscription: createSubscription(services.push, playerStorage, preferences),
    alerts: createAlerts(services.notifier, playerStorage, { preferences, keys, synced }),
  };
}
