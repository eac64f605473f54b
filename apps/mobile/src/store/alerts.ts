import { checkKeys, describeWins, winsToCollect } from '@sorte-perto/domain/checkKeys';
import { lisbonDay } from '@sorte-perto/domain/days';
import { drawSchema, type Draw } from '@sorte-perto/domain/draw';
import { GAME_IDS, type GameId } from '@sorte-perto/domain/games';

import { wordingFor, type Wording } from '@/i18n/wording';
import type { Notifier, Reminder } from '@/services/alerts/Notifier';
import { claimReminders, drawNightReminders, stillWanted } from '@/services/alerts/reminders';
import { isSameDraw, newestOfEach, resultAlert } from '@/services/alerts/resultAlerts';
import { createQueue, oneAtATime } from '@/utils/inTurn';

import type { KeysStore } from './keys';
import { createPermission, type PermissionStore } from './permission';
import type { PreferencesStore } from './preferences';
import { createSavedValue, type PlayerStorage } from './savedValue';
import type { SyncedStore } from './synced';

/** About a month of results: longer than any message or correction takes to arrive. */
const ALERTS_REMEMBERED = 24;

interface Sources {
  preferences: PreferencesStore;
  keys: KeysStore;
  synced: SyncedStore;
}

export interface AlertsStore {
  permission: PermissionStore;
  nameChannels: () => Promise<void>;
  announce: (draws: Draw[]) => Promise<void>;
  /** Alerts again where a correction since `earlier` changed what a key won. */
  announceCorrections: (earlier: Draw[]) => Promise<void>;
  planReminders: () => Promise<void>;
  erase: () => Promise<void>;
}

export function createAlerts(
  notifier: Notifier,
  { storage }: PlayerStorage,
  { preferences, keys, synced }: Sources,
): AlertsStore {
  const permission = createPermission('notifications', notifier, preferences);
  // Losing this costs a repeated alert at worst, which is not worth a message.
  const alerted = createSavedValue(
    { storage, onProblem: () => {} },
    { key: 'player/alerted', schema: drawSchema.array(), initial: [], keepUnsaved: true },
  );
  const inTurn = createQueue();
  const wording = (): Wording => wordingFor(preferences.get().language);

  function wantedGames(): GameId[] {
    const { notifyGames, unreportedOptOuts } = preferences.get();
    if (!permission.isGranted()) return [];
    return notifyGames.filter((game) => !unreportedOptOuts.includes(game));
  }

  async function show(kind: 'published' | 'corrected', draw: Draw): Promise<void> {
    if (!wantedGames().includes(draw.game)) return;
    await notifier.show(resultAlert(wording(), kind, draw, keys.get()));
    await alerted.update((draws) => [draw, ...draws].slice(0, ALERTS_REMEMBERED));
  }

  function dueReminders(now: Date): Reminder[] {
    if (!permission.isGranted()) return [];
    const { drawNightReminder, notifyGames } = preferences.get();
    const reports = checkKeys(keys.get(), synced.store.getState().draws, now);
    return [
      ...(drawNightReminder ? drawNightReminders(wording(), notifyGames, alerted.get(), now) : []),
      ...claimReminders(wording(), winsToCollect(reports, lisbonDay(now))),
    ];
  }

  /** One job at a time, each knowing what this app or the background task has shown. */
  const withAlerted = (job: () => Promise<void>): Promise<void> =>
    inTurn(() => alerted.load().then(job));

  const planReminders = oneAtATime(() =>
    withAlerted(async () => {
      // Without the keys, planning would cancel the reminders of their wins.
      if (keys.store.getState().unreadable) return;
      const now = new Date();
      await notifier.schedule(stillWanted(dueReminders(now), now));
    }),
  );

  return {
    permission,
    planReminders,

    nameChannels() {
      const { t } = wording();
      return notifier.nameChannels([
        ...GAME_IDS.map((id) => ({ id, name: t(`games.${id}`) })),
        { id: 'reminders', name: t('alerts.remindersChannel') },
      ]);
    },

    announce: (draws) =>
      withAlerted(async () => {
        for (const draw of newestOfEach(wantedGames(), draws)) {
          if (!alerted.get().some((told) => isSameDraw(told, draw))) await show('published', draw);
        }
      }).then(planReminders),

    announceCorrections: (earlier) =>
      withAlerted(async () => {
        for (const draw of synced.store.getState().draws.filter((each) => each.correctedAt)) {
          const seen = [...alerted.get(), ...earlier].find((other) => isSameDraw(other, draw));
          const isNews = seen && seen.updatedAt < draw.updatedAt;
          if (isNews && describeWins(keys.get(), seen) !== describeWins(keys.get(), draw)) {
            await show('corrected', draw);
          }
        }
      }),

    erase: () => inTurn(() => alerted.erase().then(notifier.dismissAll)).then(planReminders),
  };
}
