import { drawSchema } from '@sorte-perto/domain/draw';
import { isGameId } from '@sorte-perto/domain/games';
import { DATASET_HEADER, retailerPageSchema, TOTAL_COUNT_HEADER } from '@sorte-perto/domain/sync';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { PageSource, SyncClient } from '@/services/sync/SyncClient';

/** About 25 KB gzipped, which 2G delivers in a third of the time allowed. */
const RETAILERS_PER_PAGE = 500;
const DRAWS_PER_PAGE = 100;

const headersSchema = z.object({
  [DATASET_HEADER]: z.string(),
  [TOTAL_COUNT_HEADER]: z.coerce.number(),
  date: z.coerce.date(),
  link: z.string().optional(),
});

/** A game that this release does not know is left out, so the server can add one. */
const knownDrawsSchema = z
  .array(z.looseObject({ game: z.string() }))
  .transform((draws): unknown => draws.filter(({ game }) => isGameId(game)))
  .pipe(z.array(drawSchema));

export function createHttpSyncClient(api: AxiosInstance): SyncClient {
  const pagesOf =
    <Body>(path: string, limit: number, bodySchema: z.ZodType<Body>): PageSource<Body> =>
    async (request) => {
      const reply = await ('next' in request
        ? api.get<unknown>(request.next)
        : api.get<unknown>(path, { params: { since: request.since, limit } }));
      const { data: body } = bodySchema.safeParse(reply.data);
      const { data: headers } = headersSchema.safeParse({ ...reply.headers });
      if (!body || !headers) throw new Error(`The reply to ${path} is cut short or is not ours`);
      return {
        body,
        datasetId: headers[DATASET_HEADER],
        serverTime: headers.date,
        total: headers[TOTAL_COUNT_HEADER],
        next: headers.link?.match(/<([^>]+)>; rel="next"/)?.[1] ?? null,
      };
    };

  return {
    draws: pagesOf('/sync/draws', DRAWS_PER_PAGE, knownDrawsSchema),
    retailers: pagesOf('/sync/retailers', RETAILERS_PER_PAGE, retailerPageSchema),
  };
}
