import { GAME_IDS, type GameId } from '@sorte-perto/domain/games';
import { z } from 'zod';

import type { PushService } from '@/services/alerts/PushService';
import { oneAtATime } from '@/utils/inTurn';
import { withItem } from '@/utils/lists';

import type { PreferencesStore } from './preferences';
import { createSavedValue, type PlayerStorage } from './savedValue';

export interface SubscriptionStore {
  setGame: (game: GameId, on: boolean) => Promise<void>;
  /** Brings the server in line with the preferences. Offline, a later call does it. */
  reconcile: () => Promise<void>;
  /** Replaces a subscription that the server no longer knows. */
  renew: (forgottenId: string) => Promise<void>;
  /** Remembers the subscription until the server has deleted it. */
  abandon: () => Promise<void>;
}

export function createSubscription(
  push: PushService,
  storage: PlayerStorage,
  preferences: PreferencesStore,
): SubscriptionStore {
  const abandoned = createSavedValue(storage, {
    key: 'push/abandoned',
    schema: z.array(z.string()),
    initial: [],
    keepUnsaved: true,
  });
  const abandon = (id: string): Promise<boolean> =>
    abandoned.update((ids) => withItem(ids, id, true));
  /** The id and tags that the server is known to hold. */
  let confirmed: string | null = null;

  async function retag(id: string, tags: GameId[]): Promise<void> {
    const wanted = [id, ...tags].join();
    if (confirmed === wanted) return;
    // A request that fails may still have arrived.
    confirmed = null;
    await push.updateTags(id, tags);
    confirmed = wanted;
  }

  async function subscribe(tags: GameId[]): Promise<void> {
    const id = await push.subscribe(tags);
    const stillWanted = preferences.get().notifyGames.length > 0;
    await (stillWanted ? preferences.set({ pushSubscriptionId: id }) : abandon(id));
  }

  async function report(): Promise<void> {
    const { pushSubscriptionId: id, notifyGames, unreportedOptOuts } = preferences.get();
    if (unreportedOptOuts.length > 0) {
      // Off and on again is reported as both, so that the server drops what came in between.
      const neverOff = notifyGames.filter((game) => !unreportedOptOuts.includes(game));
      if (id) await retag(id, neverOff);
      const left = preferences.get().unreportedOptOuts;
      const stillUnreported = left.filter((game) => !unreportedOptOuts.includes(game));
      if (left.length > 0) await preferences.set({ unreportedOptOuts: stillUnreported });
    }
    if (id) await retag(id, notifyGames);
    else if (notifyGames.length > 0) await subscribe(notifyGames);
  }

  async function deleteAbandoned(): Promise<void> {
    await abandoned.load();
    for (const id of abandoned.get()) {
      await push.unsubscribe(id);
      await abandoned.update((ids) => withItem(ids, id, false));
      if (abandoned.get().length === 0) await abandoned.erase();
    }
  }

  const tryAgainLater = (): void => {};
  const reconcile = oneAtATime(async () => {
    await report().catch(tryAgainLater);
    await deleteAbandoned().catch(tryAgainLater);
  });

  return {
    reconcile,

    async setGame(game, on) {
      await preferences.update((current) => ({
        ...current,
        notifyGames: GAME_IDS.filter((id) => (id === game ? on : current.notifyGames.includes(id))),
        unreportedOptOuts: on
          ? current.unreportedOptOuts
          : withItem(current.unreportedOptOuts, game, true),
      }));
      await reconcile();
    },

    async renew(forgottenId) {
      if (preferences.get().pushSubscriptionId !== forgottenId) return;
      await preferences.set({ pushSubscriptionId: null });
      // Not awaited: a running reconcile may be what found the id forgotten.
      void reconcile();
    },

    async abandon() {
      const id = preferences.get().pushSubscriptionId;
      if (id) await abandon(id);
    },
  };
}
