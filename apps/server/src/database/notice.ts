import { gameIdSchema } from '@sorte-perto/domain/draw';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Transaction } from './connect';

export const NOTICE_CHANNEL = 'data_changed';

export const noticeSchema = z.discriminatedUnion('subject', [
  z.object({ subject: z.literal('draws'), game: gameIdSchema, announced: z.boolean() }),
  z.object({ subject: z.enum(['retailers', 'dataset']) }),
]);
export type Notice = z.infer<typeof noticeSchema>;

/** Tells every API instance what changed. PostgreSQL delivers it when `tx` commits. */
export async function sendNotice(tx: Transaction, notice: Notice): Promise<void> {
  await tx.execute(sql`select pg_notify(${NOTICE_CHANNEL}, ${JSON.stringify(notice)})`);
}
