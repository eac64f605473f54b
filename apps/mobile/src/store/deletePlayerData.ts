import type { Stores } from './createStores';

/** Retailers and draws stay: they are nobody's, and the app must still work offline. */
export async function deletePlayerData(stores: Stores): Promise<void> {
  const { subscription, favourites, keys, preferences, alerts, location } = stores;
  await Promise.all([favourites.erase(), keys.erase()]);
  await subscription.abandon();
  await preferences.erase();
  await alerts.erase();
  location.store.setState({ fix: null });
  void subscription.reconcile();
}
