import { z } from 'zod';

import type { PageSource } from './SyncClient';

/** How far a collection has come. It is stored with the collection, so the two always agree. */
export const positionSchema = z.object({
  datasetId: z.string(),
  cursor: z.iso.datetime().nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export interface Progress {
  received: number;
  total: number;
}

interface Synced {
  id: string;
  updatedAt: string;
}

interface Changes<Body, Item> {
  records: Item[];
  lastBody: Body;
  /** The records replace the collection rather than amend it. */
  afresh: boolean;
  position: Position;
  serverTime: Date;
}

export async function pullChanges<Body, Item extends Synced>(
  source: PageSource<Body>,
  recordsOf: (body: Body) => Item[],
  from: Position | null,
  onProgress?: (progress: Progress) => void,
): Promise<Changes<Body, Item>> {
  let page = await source({ since: from?.cursor ?? null });
  const { datasetId } = page;
  if (from && from.datasetId !== datasetId) return pullChanges(source, recordsOf, null, onProgress);

  let records = recordsOf(page.body);
  onProgress?.({ received: records.length, total: page.total });
  while (page.next) {
    page = await source({ next: page.next });
    if (page.datasetId !== datasetId) throw new Error('The dataset changed during the download');
    records = records.concat(recordsOf(page.body));
    onProgress?.({ received: records.length, total: page.total });
  }

  // Pages rise by `updatedAt`, so the last record has the greatest.
  const cursor = records[records.length - 1]?.updatedAt ?? from?.cursor ?? null;
  const { body: lastBody, serverTime } = page;
  return { records, lastBody, afresh: !from, position: { datasetId, cursor }, serverTime };
}

/** A later record replaces an earlier one with its id. */
export const mergeById = <Item extends Synced>(known: Item[], changed: Item[]): Item[] => [
  ...new Map(known.concat(changed).map((record) => [record.id, record])).values(),
];
