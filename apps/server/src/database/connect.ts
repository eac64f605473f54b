import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import { describeError } from '../describeError';
import { Refusal } from '../Refusal';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECT_TIMEOUT_MS = 5000;
const NAMING = { casing: 'snake_case' } as const;

/** A cut connection fails its query and is replaced; unheard, its error would end the process. */
const surviveCutConnection = (): void => {};

/** Drizzle's own keeps a connection whose `begin` failed, so a few cuts would empty the pool. */
const transactionOn =
  (pool: Pool): Database['transaction'] =>
  async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, NAMING).transaction(work, config);
    } finally {
      client.release();
    }
  };

export async function connect(url: string): Promise<Database> {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  pool.on('error', surviveCutConnection);
  pool.on('connect', (client) => client.on('error', surviveCutConnection));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new Refusal(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeError(error)}`);
  }
  return Object.assign(drizzle(pool, NAMING), { transaction: transactionOn(pool) });
}
