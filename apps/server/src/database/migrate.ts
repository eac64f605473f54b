import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';

import { seedAreas } from '../geography/seedAreas';
import { Refusal } from '../Refusal';
import { SERVER_ROOT } from '../serverRoot';

import type { Database } from './connect';
import { dataset } from './tables';

const MIGRATIONS = { migrationsFolder: join(SERVER_ROOT, 'migrations') };

export async function migrate(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    // Instances that are deployed together take turns.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrate'))`);
    await applyMigrations(db, MIGRATIONS);
    await tx.insert(dataset).values({}).onConflictDoNothing();
    await seedAreas(tx);
  });
}

/** A database that is ahead passes, so that old instances can run on during a release. */
export async function requireMigrated(db: Database): Promise<void> {
  const newest = readMigrationFiles(MIGRATIONS).at(-1)?.folderMillis;
  const { rowCount } = await db.execute(
    sql`select from drizzle.__drizzle_migrations where created_at >= ${newest}`,
  );
  if (!rowCount) throw new Refusal('The database is out of date. Run the migrate command first.');
}
