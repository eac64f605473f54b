import {
  drawDayFrom,
  drawDayUpTo,
  historyStart,
  isDrawDay,
  RESULTS_HOUR,
} from '@sorte-perto/domain/calendar';
import { addDays, daysBetween, lisbonMoment, type Day } from '@sorte-perto/domain/days';
import type { Draw } from '@sorte-perto/domain/draw';
import { GAME_IDS, GAMES, type GameId } from '@sorte-perto/domain/games';
import { formatDrawNumber } from '@sorte-perto/server/draws/drawNumber';

import { seededChance, type Chance } from '../shops/chance';

import { makeUpKey, makeUpMatches } from './makeUpKey';
import { makeUpPrizes } from './makeUpPrizes';

/** What `importDraws` takes and the stand-in site shows. */
export type MadeUpDraw = Omit<Draw, 'id' | 'correctedAt' | 'updatedAt'>;

/** Where a jackpot starts, what each rollover adds, and the share of draws in which it is won. */
const JACKPOTS: Record<GameId, { start: number; step: number; winRate: number }> = {
  euromillions: { start: 17_000_000, step: 11_000_000, winRate: 0.15 },
  totoloto: { start: 1_000_000, step: 200_000, winRate: 0.08 },
  milhao: { start: 1_000_000, step: 0, winRate: 1 },
  joker: { start: 500_000, step: 100_000, winRate: 0.1 },
  totobola: { start: 20_000, step: 15_000, winRate: 0.2 },
};
/** Keeps EuroMillions under its cap of €250 million. */
const MOST_ROLLOVERS = 21;

const chanceOn = (game: GameId, day: Day, ordinal = 0): Chance =>
  seededChance((daysBetween('1970-01-01', day) * 10 + GAME_IDS.indexOf(game)) * 1000 + ordinal);

const isJackpotWon = (game: GameId, day: Day): boolean =>
  chanceOn(game, day).fraction() < JACKPOTS[game].winRate;

function forecastFor(game: GameId, day: Day): number {
  const drawBefore = (later: Day): Day | null => drawDayUpTo(game, addDays(later, -1));
  let rollovers = 0;
  let earlier = drawBefore(day);
  while (earlier && !isJackpotWon(game, earlier) && rollovers < MOST_ROLLOVERS) {
    rollovers++;
    earlier = drawBefore(earlier);
  }
  return JACKPOTS[game].start + rollovers * JACKPOTS[game].step;
}

/** Always the same for the same arguments. */
export function madeUpDraw(game: GameId, day: Day, ordinal: number): MadeUpDraw {
  const chance = chanceOn(game, day, ordinal);
  const { rollsOver } = GAMES[game];
  const isWon = isJackpotWon(game, day);
  const aboveForecast = isWon && rollsOver ? chance.between(0, JACKPOTS[game].step / 10) : 0;
  const jackpot = forecastFor(game, day) + aboveForecast;
  const nextDay = drawDayFrom(game, addDays(day, 1));
  return {
    game,
    drawDate: day,
    drawNumber: formatDrawNumber(game, ordinal, Number(day.slice(0, 4))),
    ...makeUpKey(game, chance),
    jackpot,
    nextJackpot: rollsOver && nextDay ? forecastFor(game, nextDay) : null,
    prizes: makeUpPrizes(game, [Number(isWon), jackpot], chance),
    matches: makeUpMatches(game, chance),
    publishedAt: lisbonMoment(day, RESULTS_HOUR).toISOString(),
  };
}

/** Every draw of the live games that would be online at `now`, each game's oldest first. */
export function madeUpDraws(now: Date, firstDay: Day = historyStart(now)): MadeUpDraw[] {
  return GAME_IDS.flatMap((game) => {
    const draws: MadeUpDraw[] = [];
    let ordinal = 0;
    const newYear = `${firstDay.slice(0, 4)}-01-01`;
    for (let day = newYear; lisbonMoment(day, RESULTS_HOUR) <= now; day = addDays(day, 1)) {
      if (day.endsWith('-01-01')) ordinal = 0;
      if (!isDrawDay(game, day)) continue;
      ordinal++;
      if (day >= firstDay) draws.push(madeUpDraw(game, day, ordinal));
    }
    return draws;
  });
}
