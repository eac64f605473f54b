import PgBoss from 'pg-boss';

import { requireMigrated } from '../database/migrate';
import { describeError } from '../describeError';
import type { CommandContext } from '../runCommand';

import { JOBS, type Job, type Occasion } from './jobs';
import { printOutcome } from './printOutcome';
import { withJobLock } from './withJobLock';

/** A job that is still running after this is abandoned; it writes only in transactions. */
const STOP_WAIT_MS = 10_000;

export interface RunningWorker {
  /** Lets a job under way finish. The database stays open for its owner to end. */
  stop: () => Promise<void>;
}

async function enrol(boss: PgBoss, context: CommandContext, name: string, job: Job): Promise<void> {
  // A short queue holds one waiting job, so none pile up while the workers are busy.
  await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
  await boss.schedule(name, job.cron, {}, { tz: 'Europe/Lisbon' });
  await boss.send(name, { atStart: true });
  await boss.work<Partial<Occasion> | null>(name, async ([sent]) => {
    try {
      await withJobLock(context.db, name, () =>
        job.run(context, { ...sent?.data, now: new Date() }),
      );
    } catch (error) {
      printOutcome(name, { ok: false, summary: describeError(error) });
    }
  });
}

export async function startWorker(context: CommandContext): Promise<RunningWorker> {
  const { db, settings } = context;
  await requireMigrated(db);
  if (!settings.RETAILERS_SOURCE) {
    console.log('RETAILERS_SOURCE is not set, so retailers will not be refreshed.');
  }

  const boss = new PgBoss({ db: { executeSql: (text, values) => db.$client.query(text, values) } });
  const report = (error: Error): void => console.error(`scheduler: ${error.message}`);
  boss.on('error', report);
  // pg-boss does not await the query that ends a job, so a cut connection would end the process.
  process.on('unhandledRejection', report);

  const stop = async (): Promise<void> => {
    await boss.stop({ timeout: STOP_WAIT_MS });
    process.off('unhandledRejection', report);
  };

  try {
    // Workers that start together would deadlock over creating pg-boss's tables.
    await withJobLock(db, 'worker start', async () => {
      await boss.start();
      for (const [name, job] of Object.entries(JOBS)) await enrol(boss, context, name, job);
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
