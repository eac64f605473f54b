import type { PushHandler } from '@/services/alerts/PushService';
import type { Services } from '@/services/Services';

import { createStores, type Stores } from './createStores';

/** The app without its screens. An entry makes one, which screens and the background task share. */
export interface Runtime extends Stores {
  services: Services;
  /** Resolves once stored data is loaded. */
  ready: Promise<void>;
  /** Does all that may have been missed while offline or closed. */
  catchUp: () => Promise<void>;
}

/** Alerts are an extra: when the system refuses one, results and lists carry on. */
const carryOn = (): void => {};

export function createRuntime(services: Services): Runtime {
  const stores = createStores(services);
  const { preferences, favourites, keys, synced, location, subscription, alerts } = stores;

  async function readDevice(): Promise<void> {
    await Promise.all([preferences.load(), favourites.load(), keys.load()]);
    await Promise.all([location.permission.refresh(), alerts.permission.refresh()]);
  }

  const planReminders = (): Promise<void> => alerts.planReminders().catch(carryOn);
  const nameChannels = (): Promise<void> => alerts.nameChannels().catch(carryOn);

  const onPush: PushHandler = async (notification) => {
    if (notification.kind === 'forgotten') return subscription.renew(notification.id);
    if (notification.kind === 'published') return alerts.announce(notification.draws);
    void catchUp();
  };

  let stopListening: (() => void) | null = null;
  async function catchUp(): Promise<void> {
    await ready;
    // Until onboarding ends, only its own download step reaches the server.
    if (!preferences.get().onboardingDone) {
      stopListening?.();
      stopListening = null;
      return subscription.reconcile();
    }
    stopListening ??= services.push.onNotification(onPush);
    await Promise.all([synced.sync(), subscription.reconcile()]);
    await planReminders();
  }

  function reactToChanges(): void {
    synced.store.subscribe(({ draws, catalog }, before) => {
      if (catalog && catalog !== before.catalog) void favourites.rememberNames(catalog);
      if (draws === before.draws) return;
      void alerts.announceCorrections(before.draws).catch(carryOn).then(planReminders);
    });
    preferences.store.subscribe(({ value }, { value: before }) => {
      if (value.language !== before.language) void nameChannels();
      if (value.onboardingDone !== before.onboardingDone) void catchUp();
    });
    // After the frame that shows the change.
    const planSoon = (): void => void setTimeout(planReminders);
    for (const { store } of [preferences, keys, alerts.permission]) store.subscribe(planSoon);

    services.deviceEvents.onForeground(() => void readDevice().then(catchUp));
    services.deviceEvents.onConnectivity((online) => {
      const cameBack = online && !synced.store.getState().online;
      synced.store.setState({ online });
      if (cameBack) void catchUp();
    });
  }

  const ready = Promise.all([readDevice(), synced.load()]).then(() => {
    reactToChanges();
    void nameChannels();
  });

  return { ...stores, services, ready, catchUp };
}
