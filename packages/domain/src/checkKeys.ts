import { createTierCounter } from './bets';
import { weekdayOf, type Day } from './days';
import type { Draw } from './draw';
import { drawSlots, lacksExtraDraw, type DrawSlot } from './drawSlots';
import { comparePlain } from './fold';
import { GAMES, type GameId } from './games';
import { lastClaimDay } from './payout';
import type { Play, SavedKey } from './savedKey';
import { priceWins, type Winnings } from './winnings';

interface Entry {
  key: SavedKey;
  play: Play;
  day: Day;
}

export interface Win extends Entry, Winnings {
  state: 'won';
  draw: Draw;
}

/** One key in one draw. Only a stored draw can say "no prize". */
export type Outcome =
  | (Entry & { state: 'notDrawn' | 'notDownloaded'; draw: null })
  | (Entry & { state: 'noPrize'; draw: Draw })
  | Win;

export interface KeyReport {
  key: SavedKey;
  /** Newest first, from the key's next draw back. */
  outcomes: Outcome[];
  /** It may have taken part in a draw whose very date is unknown. */
  missesExtraDraw: boolean;
}

function takesPart(game: GameId, { from, until, weekdays }: Play, slot: DrawSlot): boolean {
  if (slot.day < from || (until !== null && slot.day > until)) return false;
  // A key for every draw also takes part in one that was moved to another day.
  const everyDraw = weekdays === null || weekdays.length === GAMES[game].calendar.weekdays.length;
  return everyDraw || weekdays.includes(slot.weekday);
}

function checkKey(key: SavedKey, slots: DrawSlot[]): Outcome[] {
  return [key.play, ...key.earlierPlays].flatMap((play) => {
    const tiersWon = createTierCounter(key.game, play);
    return slots
      .filter((slot) => takesPart(key.game, play, slot))
      .map(({ day, draw, closed }): Outcome => {
        if (!draw) return { key, play, day, draw, state: closed ? 'notDownloaded' : 'notDrawn' };
        const wins = tiersWon(draw);
        if (wins.length === 0) return { key, play, day, draw, state: 'noPrize' };
        return { key, play, day, draw, state: 'won', ...priceWins(wins, draw) };
      });
  });
}

/** Of a standing key's coming draws, only the soonest is worth showing. */
const upToNextDraw = (outcomes: Outcome[]): Outcome[] =>
  outcomes.filter(
    ({ state }, index) => state !== 'notDrawn' || outcomes[index + 1]?.state !== state,
  );

export function checkKeys(keys: SavedKey[], draws: readonly Draw[], now: Date): KeyReport[] {
  const slotsByGame: Partial<Record<GameId, DrawSlot[]>> = {};
  return keys.map((key) => {
    const slots = (slotsByGame[key.game] ??= drawSlots(key.game, draws, now));
    const { from, until } = key.play;
    const hasExtraDraws = GAMES[key.game].calendar.kind === 'monthly';
    const missesExtraDraw = hasExtraDraws && lacksExtraDraw(slots, from, until ?? from);
    return { key, outcomes: upToNextDraw(checkKey(key, slots)), missesExtraDraw };
  });
}

/** The outcome of each key that takes part in `draw`. */
export function outcomesInDraw(keys: SavedKey[], draw: Draw): Outcome[] {
  const slot = { day: draw.drawDate, weekday: weekdayOf(draw.drawDate), draw, closed: true };
  return keys.filter((key) => key.game === draw.game).flatMap((key) => checkKey(key, [slot]));
}

export const isWin = (outcome: Outcome): outcome is Win => outcome.state === 'won';

export const isCollected = (win: Win): boolean => win.key.collected.includes(win.draw.drawNumber);

export const hasLapsed = (win: Win, today: Day): boolean => lastClaimDay(win.day) < today;

/** Wins that can still be claimed, the first to lapse first. */
export const winsToCollect = (reports: KeyReport[], today: Day): Win[] =>
  reports
    .flatMap(({ outcomes }) => outcomes.filter(isWin))
    .filter((win) => !isCollected(win) && !hasLapsed(win, today))
    .sort((a, b) => comparePlain(a.day, b.day));

/** Whether replacing a key with `edited` takes away, or alters, something that it won. */
export function losesAWin(key: SavedKey, edited: SavedKey, draws: readonly Draw[]): boolean {
  return draws.some((draw) => {
    const before = describeWins([key], draw);
    return before !== '' && before !== describeWins([edited], draw);
  });
}

/** Who won which tiers in `draw`, as text to compare. */
export const describeWins = (keys: SavedKey[], draw: Draw): string =>
  outcomesInDraw(keys, draw)
    .filter(isWin)
    .flatMap(({ key, lines }) => lines.map(({ tier, bets }) => `${key.id} ${tier.id} ${bets}`))
    .join();
