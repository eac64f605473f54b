import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';

import { seedAreas } from '../geography/seedAreas';
import { SERVER_ROOT } from '../serverRoot';

import type { Database } from './connect';
import { dataset } from './tables';

export async function migrate(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    // Instances that are deployed together take turns.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrate'))`);
    await applyMigrations(db, { migrationsFolder: join(SERVER_ROOT, 'migrations') });
    await tx.insert(dataset).values({}).onConflictDoNothing();
    await seedAreas(tx);
  });
}
