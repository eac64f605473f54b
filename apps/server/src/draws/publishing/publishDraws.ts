import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../database/connect';
import { sendNotice } from '../../database/notice';
import { stampedWrite } from '../../database/stampedWrite';
import { upsertRows } from '../../database/upsertRows';
import { drawName } from '../drawNumber';
import { draws, type DrawRow } from '../tables';
import type { ValidDraw } from '../validation/validateDraw';
import { keysDisagree } from '../validation/validateKey';

import { announce } from './announce';
import { prepareIds } from './drawIds';
import { jackpotOf, statedJackpots, type DrawsByName } from './jackpots';
import { loadNeighbourhood } from './loadNeighbourhood';
import { mergeDraw } from './mergeDraw';
import { emptyTally, type Tally } from './tally';

/** The stored draws with `incoming` laid over them, and every jackpot worked out again. */
function combine(
  stored: DrawsByName,
  incoming: ValidDraw[],
  idFor: (draw: ValidDraw) => string,
  now: Date,
): DrawRow[] {
  const firstRow = (draw: ValidDraw): DrawRow => ({
    ...draw,
    id: idFor(draw),
    publishedAt: draw.publishedAt ?? now,
    correctedAt: draw.correctedAt ?? null,
    updatedAt: now,
  });

  const all = new Map(stored);
  const stated = statedJackpots(stored);
  for (const draw of incoming) {
    const name = drawName(draw);
    const known = all.get(name);
    all.set(name, known ? mergeDraw(known, draw, now) : firstRow(draw));
    if (draw.jackpot) stated.set(name, draw.jackpot);
  }
  return [...all].map(([name, row]) => ({
    ...row,
    jackpot: jackpotOf(row, all, stated.get(name)),
  }));
}

function changeOf(before: DrawRow | undefined, after: DrawRow): keyof Tally {
  if (!before) return 'added';
  if (keysDisagree(before, after)) return 'corrected';
  return isDeepStrictEqual(before, after) ? 'unchanged' : 'updated';
}

/**
 * The only writer of draws. Rows, messages and notices commit together, and a row whose content
 * is the same is left alone.
 */
export function publishDraws(db: Database, incoming: ValidDraw[], now: Date): Promise<Tally> {
  return stampedWrite(db, draws, async (tx, updatedAt) => {
    const rows = await loadNeighbourhood(tx, incoming);
    const stored = new Map(rows.map((row) => [drawName(row), row]));
    const isNew = (draw: ValidDraw | DrawRow): boolean => !stored.has(drawName(draw));
    const idFor = await prepareIds(tx, incoming.filter(isNew));

    const incomingNames = new Set(incoming.map(drawName));
    const tally = emptyTally();
    const changed: DrawRow[] = [];
    for (const row of combine(stored, incoming, idFor, now)) {
      const change = changeOf(stored.get(drawName(row)), row);
      if (change !== 'unchanged') changed.push(row);
      if (incomingNames.has(drawName(row))) tally[change]++;
    }

    await upsertRows(tx, draws, changed, updatedAt);
    for (const game of new Set(changed.map((row) => row.game))) {
      const added = changed.filter((row) => row.game === game && isNew(row));
      await sendNotice(tx, { subject: 'draws', game, announced: await announce(tx, added, now) });
    }
    return tally;
  });
}
