import { DATASET_HEADER, TOTAL_COUNT_HEADER } from '@sorte-perto/domain/sync';
import type { z } from 'zod';

import type { ChangeQuery, Changes } from '../database/readChanges';

import type { App } from './createApp';
import { errorSchema } from './errors';
import { packJson, sendPacked } from './packedJson';
import type { PackedPage, PageCache } from './PageCache';
import { nextPageLink, syncQuerySchema } from './syncQuery';

interface SyncRoute {
  path: string;
  operationId: string;
  summary: string;
  bodySchema: z.ZodType;
  cache: PageCache;
  /** Whatever shapes the answer besides the query and the stored data. */
  currentScope?: () => string;
  read: (query: ChangeQuery, scope: string) => Promise<Changes<unknown>>;
}

const PAGE_HEADERS = {
  [DATASET_HEADER]: { type: 'string', description: 'When it changes, download afresh' },
  [TOTAL_COUNT_HEADER]: { type: 'integer', description: 'Records after since, over all pages' },
  link: { type: 'string', description: 'The next page, if there is one: <path>; rel="next"' },
};

export async function packPage(
  path: string,
  query: ChangeQuery,
  { body, datasetId, total, continuesAfter }: Changes<unknown>,
): Promise<PackedPage> {
  return {
    headers: {
      [DATASET_HEADER]: datasetId,
      [TOTAL_COUNT_HEADER]: String(total),
      ...(continuesAfter && { link: nextPageLink(path, query, continuesAfter) }),
    },
    body: await packJson(body),
  };
}

export function addSyncRoute(app: App, route: SyncRoute): void {
  const { path, operationId, summary, bodySchema, cache, currentScope, read } = route;
  const schema = {
    operationId,
    summary,
    querystring: syncQuerySchema,
    response: {
      200: bodySchema.meta({ description: 'One page, by updatedAt and id', headers: PAGE_HEADERS }),
      default: errorSchema,
    },
  };

  app.get(path, { schema }, async ({ query }, reply) => {
    const { since, limit, after } = query;
    const scope = currentScope?.() ?? '';
    const key = [scope, since?.getTime(), limit, after?.updatedAt.getTime(), after?.id].join();
    const page = await cache.get(key, async () => packPage(path, query, await read(query, scope)));
    return sendPacked(reply.headers(page.headers), page.body);
  });
}
