import { SOLD_GAME_IDS, type SoldGameId } from '@sorte-perto/domain/games';

import { tidyText } from './tidyText';

/** Any other game is written as its id is. */
const SPELLINGS: Partial<Record<SoldGameId, RegExp>> = {
  euromillions: /euro[ -]?mil(?:lions|h[oõ]es)/i,
  milhao: /m[i1]lh[aã]o/i,
};
const GAME_NAMES = SOLD_GAME_IDS.map((id) => ({ id, name: SPELLINGS[id] ?? new RegExp(id, 'i') }));

/** Always in our own order, so that a reordered cell is not a change. */
export function readGames(cell: string | undefined): SoldGameId[] {
  const text = tidyText(cell);
  return GAME_NAMES.filter(({ name }) => name.test(text)).map(({ id }) => id);
}
