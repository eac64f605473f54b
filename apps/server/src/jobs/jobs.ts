import type { GameId } from '@sorte-perto/domain/games';
import { lt } from 'drizzle-orm';

import { ingestDraws } from '../draws/ingestDraws';
import { drawJobName, LIVE_GAMES, readStanding } from '../draws/standing';
import { deleteUnseenSubscriptions } from '../push/deleteUnseenSubscriptions';
import type { CommandContext } from '../runCommand';

import { printOutcome } from './printOutcome';
import { lastRun, recordRun } from './recordRun';
import { QUIET_HOUR, resultsSlot, retailersSlot } from './schedule';
import { jobRuns, workerHeartbeat } from './tables';

const RUNS_KEPT_MS = 90 * 24 * 3_600_000;
const EVERY_NIGHT = `0 ${QUIET_HOUR} * * *`;

export interface Occasion {
  now: Date;
  /** A worker has just started, perhaps with other settings. */
  atStart?: boolean;
}

export interface Job {
  /** In Lisbon time. The job itself decides whether there is work to do. */
  cron: string;
  run: (context: CommandContext, occasion: Occasion) => Promise<void>;
}

async function ingestDueGames(context: CommandContext, { now, atStart }: Occasion): Promise<void> {
  const due: GameId[] = [];
  for (const game of LIVE_GAMES) {
    const last = await lastRun(context.db, drawJobName(game));
    const slot = resultsSlot(await readStanding(context.db, game), now);
    if (atStart || !last || last.startedAt < slot) due.push(game);
  }
  if (due.length === 0) return;
  const { games } = await ingestDraws(context, due);
  for (const outcome of games) printOutcome(outcome.game, outcome);
}

/** Looked at every night, so that a failed run does not wait a week for the next. */
async function refreshRetailersWeekly(context: CommandContext, { now }: Occasion): Promise<void> {
  if (!context.settings.RETAILERS_SOURCE) return;
  const last = await lastRun(context.db, 'retailers');
  if (last?.ok && last.startedAt >= retailersSlot(now)) return;
  // Its readers and tables are large, and most starts of a worker have no use for them.
  const { runRetailerJob } = await import('../retailers/runRetailerJob');
  printOutcome('retailers', await runRetailerJob(context));
}

async function cleanUp({ db }: CommandContext, { now }: Occasion): Promise<void> {
  await recordRun(db, 'cleanup', async () => {
    await db.delete(jobRuns).where(lt(jobRuns.finishedAt, new Date(now.getTime() - RUNS_KEPT_MS)));
    const deleted = await deleteUnseenSubscriptions(db, now);
    return { ok: true, summary: `${deleted} unused subscriptions deleted` };
  });
}

/** A job like the others, so that it also stops when the process lives and the scheduler does not. */
async function beat({ db }: CommandContext, { now }: Occasion): Promise<void> {
  await db
    .insert(workerHeartbeat)
    .values({ beatAt: now })
    .onConflictDoUpdate({ target: workerHeartbeat.onlyRow, set: { beatAt: now } });
}

export const JOBS: Record<string, Job> = {
  heartbeat: { cron: '* * * * *', run: beat },
  draws: { cron: '*/30 * * * *', run: ingestDueGames },
  retailers: { cron: EVERY_NIGHT, run: refreshRetailersWeekly },
  cleanup: { cron: EVERY_NIGHT, run: cleanUp },
};
