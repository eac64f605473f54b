import { randomUUID } from 'node:crypto';

import { connect, type Database } from '../src/database/connect';
import { migrate } from '../src/database/migrate';

import { databaseUrl, dropDatabase, ensureDatabase } from './localPostgres';

export interface TestDatabase {
  db: Database;
  url: string;
  drop: () => Promise<void>;
}

/** A migrated database of the caller's own. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `sorte_perto_test_${randomUUID().slice(0, 8)}`;
  await ensureDatabase(name);
  const url = databaseUrl(name);
  const db = await connect(url);
  await migrate(db);
  const drop = async (): Promise<void> => {
    await db.$client.end();
    await dropDatabase(name);
  };
  return { db, url, drop };
}
