import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../database/connect';

import type { App } from './createApp';
import { errorSchema } from './errors';

const schema = {
  operationId: 'checkHealth',
  summary: 'Whether the database answers',
  response: {
    200: z.object({ status: z.literal('ok') }).describe('It answers'),
    503: errorSchema,
  },
};

export function addHealthRoute(app: App, db: Database): void {
  app.get('/health', { schema }, async (_request, reply) => {
    try {
      await db.execute(sql`select 1`);
      return { status: 'ok' } as const;
    } catch {
      return reply.code(503).send({ message: 'The database does not answer.' });
    }
  });
}
