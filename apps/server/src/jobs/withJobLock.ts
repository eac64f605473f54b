import type { Database } from '../database/connect';

/**
 * Waits until nobody else is running `job`. The lock belongs to a connection, so a killed worker
 * frees it at once; pg-boss's own singleton would stay taken until its job expired.
 */
export async function withJobLock<Result>(
  db: Database,
  job: string,
  run: () => Promise<Result>,
): Promise<Result> {
  const connection = await db.$client.connect();
  try {
    await connection.query('select pg_advisory_lock(hashtext($1))', [`job ${job}`]);
    return await run();
  } finally {
    // Closing the connection is an unlock that cannot fail.
    connection.release(true);
  }
}
