import type { Draw } from '@sorte-perto/domain/draw';
import { GAME_IDS, GAMES, type GameId } from '@sorte-perto/domain/games';

interface Latest {
  game: GameId;
  draw: Draw | undefined;
}

const isDormant = ({ game, draw }: Latest): boolean =>
  !draw && GAMES[game].calendar.kind === 'suspended';

/** Each game with its newest draw. A suspended game without draws goes below the live ones. */
export const latestDraws = (draws: Draw[]): Latest[] =>
  GAME_IDS.map((game) => ({ game, draw: draws.find((draw) => draw.game === game) })).sort(
    (a, b) => Number(isDormant(a)) - Number(isDormant(b)),
  );
