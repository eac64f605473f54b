import { foldedWords } from '@sorte-perto/domain/fold';
import { SOLD_GAME_IDS, type SoldGameId } from '@sorte-perto/domain/games';

const PORTUGUESE_NAMES: Partial<Record<SoldGameId, string>> = {
  euromillions: 'euromilhoes',
  milhao: 'm1lhao',
};

/** Always in our own order, so that a reordered cell is not a change. */
export function readGames(cell = ''): SoldGameId[] {
  const text = foldedWords(cell).join('');
  return SOLD_GAME_IDS.filter(
    (id) => text.includes(id) || text.includes(PORTUGUESE_NAMES[id] ?? id),
  );
}
