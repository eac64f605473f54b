import { randomUUID } from 'node:crypto';

import { Refusal } from '../Refusal';

import type { Database, Queryable } from './connect';
import { sendNotice } from './notice';
import { dataset } from './tables';

export async function readDatasetId(db: Queryable): Promise<string> {
  const [row] = await db.select().from(dataset);
  if (!row) throw new Refusal('The database has no dataset id. Run the migrate command.');
  return row.id;
}

export function startNewDataset(db: Database): Promise<string> {
  return db.transaction(async (tx) => {
    await tx.update(dataset).set({ id: randomUUID() });
    await sendNotice(tx, { subject: 'dataset' });
    return readDatasetId(tx);
  });
}
