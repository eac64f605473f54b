import { ballText } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';
import type { Favourite } from '@sorte-perto/domain/player';
import type { Retailer } from '@sorte-perto/domain/retailer';
import type { Play, SavedKey } from '@sorte-perto/domain/savedKey';

import type { MadeUpDraw } from '../operator/madeUpDraws';

const favouriteOf = ({ id, name, locality, updatedAt }: Retailer, note: string): Favourite => ({
  retailerId: id,
  name,
  locality,
  note,
  createdAt: updatedAt,
  updatedAt,
});

/** `drawn` with all but its first `hits` balls swapped for ones that were not drawn. */
function hitting(hits: number, drawn: string[]): string[] {
  const others = Array.from({ length: 12 }, (_, index) => ballText(index + 1));
  const misses = others.filter((ball) => !drawn.includes(ball));
  return [...drawn.slice(0, hits), ...misses].slice(0, drawn.length).sort();
}

/** A player with a group's win, a losing standing key, a code and three favourites, one gone. */
export function samplePlayer(
  shops: Retailer[],
  draws: MadeUpDraw[],
): { favourites: Favourite[]; keys: SavedKey[] } {
  const keyFor = (
    game: GameId,
    name: string,
    terms: (draw: MadeUpDraw) => Partial<Play>,
  ): SavedKey => {
    const draw = draws.findLast((each) => each.game === game)!;
    const once = { from: draw.drawDate, until: draw.drawDate, weekdays: null, groupSize: 1 };
    const play = { numbers: [], extras: [], ...once, ...terms(draw) };
    return { id: game, game, name, play, earlierPlays: [], collected: [] };
  };
  return {
    favourites: [
      favouriteOf(shops[0]!, 'Fecha à hora de almoço.'),
      favouriteOf({ ...shops[1]!, id: 'gone' }, ''),
      favouriteOf(shops[2]!, ''),
    ],
    keys: [
      keyFor('euromillions', 'Amigos do café', ({ numbers, extras }) => ({
        numbers: hitting(4, numbers),
        extras: hitting(1, extras),
        groupSize: 7,
      })),
      keyFor('totoloto', 'Aniversários', ({ numbers, extras }) => ({
        numbers: hitting(1, numbers),
        extras: hitting(0, extras),
        until: null,
        weekdays: [...GAMES.totoloto.calendar.weekdays],
      })),
      keyFor('milhao', '', () => ({ numbers: ['JHG04555'] })),
    ],
  };
}
