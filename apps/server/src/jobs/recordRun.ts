import { and, desc, eq, gt } from 'drizzle-orm';

import type { Database } from '../database/connect';
import { describeError } from '../describeError';

import { jobRuns } from './tables';

export interface RunOutcome {
  ok: boolean;
  summary: string;
}

export type JobRun = typeof jobRuns.$inferSelect;

/**
 * Records a run once it ends, so a run that was killed counts as not made and is made again.
 * A throw is recorded as a failure and thrown on.
 */
export async function recordRun<Outcome extends RunOutcome>(
  db: Database,
  job: string,
  run: () => Promise<Outcome>,
): Promise<Outcome> {
  const startedAt = new Date();
  const record = async ({ ok, summary }: RunOutcome): Promise<void> => {
    // A summary may quote bad input, and PostgreSQL's text cannot hold a NUL.
    const text = summary.replaceAll('\0', '');
    await db.insert(jobRuns).values({ job, startedAt, finishedAt: new Date(), ok, summary: text });
  };

  let outcome: Outcome;
  try {
    outcome = await run();
  } catch (error) {
    // When the database is what failed, the first error is the one that explains it.
    await Promise.allSettled([record({ ok: false, summary: describeError(error) })]);
    throw error;
  }
  await record(outcome);
  return outcome;
}

export const countRunsSince = (db: Database, job: string, since: Date): Promise<number> =>
  db.$count(jobRuns, and(eq(jobRuns.job, job), gt(jobRuns.startedAt, since)));

export async function lastRun(db: Database, job: string): Promise<JobRun | undefined> {
  const [run] = await db
    .select()
    .from(jobRuns)
    .where(eq(jobRuns.job, job))
    .orderBy(desc(jobRuns.id))
    .limit(1);
  return run;
}
