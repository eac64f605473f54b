import { isDrawDay, RESULTS_HOUR } from '@sorte-perto/domain/calendar';
import type { Win } from '@sorte-perto/domain/checkKeys';
import { addDays, HOUR_MS, lisbonDay, lisbonMoment } from '@sorte-perto/domain/days';
import type { Draw } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';
import { lastClaimDay } from '@sorte-perto/domain/payout';

import { paths } from '@/config/paths';
import type { Wording } from '@/i18n/wording';
import { range } from '@/utils/lists';

import type { Reminder } from './Notifier';

const NIGHTS_AHEAD = 28;
const CLAIM_NOTICE_DAYS = 7;
/** Lisbon hour: shops are open, and the day is still ahead. */
const CLAIM_REMINDER_HOUR = 10;
/** iOS keeps no more. The rest are scheduled as these fire. */
const MOST_REMINDERS = 64;
const LATEST_DELIVERY_MS = 8 * HOUR_MS;

/** One for each coming night with a draw of `games` that has not been alerted yet. */
export function drawNightReminders(
  { t, list }: Wording,
  games: GameId[],
  alerted: Draw[],
  now: Date,
): Reminder[] {
  return range(NIGHTS_AHEAD).flatMap((offset): Reminder[] => {
    const day = addDays(lisbonDay(now), offset);
    const awaited = games
      .filter((game) => isDrawDay(game, day))
      .filter((game) => !alerted.some((draw) => draw.game === game && draw.drawDate === day));
    if (awaited.length === 0) return [];
    return [
      {
        id: `night:${day}`,
        channel: 'reminders',
        at: lisbonMoment(day, RESULTS_HOUR),
        title: t('alerts.nightTitle', { games: list(awaited.map((game) => t(`games.${game}`))) }),
        body: t('alerts.nightBody'),
        path: paths.results,
      },
    ];
  });
}

/** One for each draw with an uncollected win, however many keys won in it. */
export function claimReminders({ t, day }: Wording, wins: Win[]): Reminder[] {
  return [...new Set(wins.map((win) => win.draw))].map((draw) => {
    const lastDay = lastClaimDay(draw.drawDate);
    return {
      id: `claim:${draw.id}`,
      channel: 'reminders',
      at: lisbonMoment(addDays(lastDay, -CLAIM_NOTICE_DAYS), CLAIM_REMINDER_HOUR),
      title: t('alerts.claimTitle'),
      body: t('alerts.claimBody', { game: t(`games.${draw.game}`), day: day(lastDay, 'date') }),
      path: paths.keys,
    };
  });
}

/** The soonest, with those just due: Android may still be holding them back to save power. */
export const stillWanted = (reminders: Reminder[], now: Date): Reminder[] =>
  reminders
    .filter(({ at }) => at.getTime() > now.getTime() - LATEST_DELIVERY_MS)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_REMINDERS);
