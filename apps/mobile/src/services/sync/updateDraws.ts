import { historyStart } from '@sorte-perto/domain/calendar';
import { drawSchema, newestFirst } from '@sorte-perto/domain/draw';
import { GAME_IDS } from '@sorte-perto/domain/games';
import { z } from 'zod';

import { mergeById, positionSchema, pullChanges } from './pullChanges';
import type { SyncClient } from './SyncClient';

export const storedDrawsSchema = z.object({
  position: positionSchema,
  /** The games known when these were pulled. A release with another game pulls afresh. */
  games: z.array(z.string()),
  draws: z.array(drawSchema),
});
export type StoredDraws = z.infer<typeof storedDrawsSchema>;

/** The server's draws, newest first; `stored` itself when nothing changed. */
export async function updateDraws(
  client: SyncClient,
  stored: StoredDraws | null,
): Promise<StoredDraws> {
  const from = stored && GAME_IDS.every((id) => stored.games.includes(id)) ? stored.position : null;
  const changes = await pullChanges(client.draws, (draws) => draws, from);
  const known = changes.afresh ? null : stored;
  // By the server's clock: a phone set a year ahead would delete every draw for good.
  const oldest = historyStart(changes.serverTime);
  const draws = mergeById(known?.draws ?? [], changes.records).filter(
    (draw) => draw.drawDate >= oldest,
  );
  if (changes.records.length === 0 && draws.length === known?.draws.length) return known;
  return { position: changes.position, games: [...GAME_IDS], draws: draws.sort(newestFirst) };
}
