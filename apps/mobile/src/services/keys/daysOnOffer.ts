import { historyStart } from '@sorte-perto/domain/calendar';
import { addDays, daysBetween, lisbonDay, type Day } from '@sorte-perto/domain/days';
import type { Draw } from '@sorte-perto/domain/draw';
import { drawSlots, firstOpenDay } from '@sorte-perto/domain/drawSlots';
import type { GameId } from '@sorte-perto/domain/games';

import { range } from '@/utils/lists';

import { isCodeGame } from './keyForm';

interface Offer {
  /** Newest first. */
  all: Day[];
  /** The next draw and the last one; for a code, today and yesterday. */
  likeliest: Day[];
}

/** A code can be bought on any day; other keys belong to draws. */
export function daysOnOffer(game: GameId, draws: Draw[], now: Date): Offer {
  if (isCodeGame(game)) {
    const tomorrow = addDays(lisbonDay(now), 1);
    const all = range(daysBetween(historyStart(now), tomorrow)).map((ago) =>
      addDays(tomorrow, -ago),
    );
    return { all, likeliest: all.slice(1, 3) };
  }
  const all = [...new Set(drawSlots(game, draws, now).map((slot) => slot.day))];
  const firstOpen = firstOpenDay(game, draws, now);
  const last = all.findIndex((day) => day < firstOpen);
  return { all, likeliest: all.slice(Math.max(0, last - 1), last + 1) };
}
