import { userInfo } from 'node:os';

import { sql } from 'drizzle-orm';

import { connect, type Database } from '../src/database/connect';

/** `pg` takes PGHOST, PGPORT and PGPASSWORD from the environment where the address has none. */
function serverUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return process.env.DATABASE_URL || `postgres:///postgres?user=${user}`;
}

/** The address of another database on the server of DATABASE_URL, or else on the local one. */
export function databaseUrl(name: string): string {
  const url = new URL(serverUrl());
  url.pathname = name;
  return url.href;
}

async function onServer(work: (db: Database) => Promise<unknown>): Promise<void> {
  const db = await connect(databaseUrl('postgres')).catch(({ message }) => {
    throw new Error(`${message}. Start it, or set PGUSER and PGPASSWORD, or DATABASE_URL.`);
  });
  try {
    await work(db);
  } finally {
    await db.$client.end();
  }
}

export const ensureDatabase = (name: string): Promise<void> =>
  onServer(async (db) => {
    const found = await db.execute(sql`select from pg_database where datname = ${name}`);
    if (!found.rowCount) await db.execute(sql`create database ${sql.identifier(name)}`);
  });

export const dropDatabase = (name: string): Promise<void> =>
  onServer((db) => db.execute(sql`drop database if exists ${sql.identifier(name)} with (force)`));
