import { connect, type Database } from '@sorte-perto/server/database/connect';
import { migrate } from '@sorte-perto/server/database/migrate';
import { draws } from '@sorte-perto/server/draws/tables';
import { Refusal } from '@sorte-perto/server/Refusal';
import { retailers } from '@sorte-perto/server/retailers/tables';
import { databaseUrl, ensureDatabase } from '@sorte-perto/server/test/localPostgres';
import { sql } from 'drizzle-orm';

export const usesRealData = Boolean(process.env.RESULTS_URL || process.env.RETAILERS_SOURCE);

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  databaseUrl(usesRealData ? 'sorte_perto_dev_real' : 'sorte_perto_dev');

/** An empty schema marks a database of made-up data, so that the two kinds never mix. */
async function keepDataApart(db: Database): Promise<void> {
  const mark = await db.execute(sql`select from pg_namespace where nspname = 'made_up'`);
  const isMadeUp = mark.rowCount === 1;
  if (isMadeUp !== usesRealData) return;
  if (isMadeUp)
    throw new Refusal('DATABASE_URL holds made-up data. Name another for real sources.');
  if ((await db.$count(draws)) + (await db.$count(retailers)) > 0) {
    throw new Refusal('DATABASE_URL holds real data. Name another database for made-up data.');
  }
  await db.execute(sql`create schema made_up`);
}

export async function openDevDatabase(): Promise<Database> {
  await ensureDatabase(decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1)));
  const db = await connect(devDatabaseUrl);
  await migrate(db);
  await keepDataApart(db);
  return db;
}
