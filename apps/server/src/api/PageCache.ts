import { LRUCache } from 'lru-cache';

import type { PackedJson } from './packedJson';

export interface PackedPage {
  headers: Record<string, string>;
  body: PackedJson;
}

type ReadPage = () => Promise<PackedPage>;

/** Room for ten times the country's retailers, both whole and in pages. */
const LIMITS = { max: 1000, maxSize: 64 * 2 ** 20 };

/** The pages of one version of the data. It holds nothing until `renew` is called. */
export class PageCache {
  private pages: LRUCache<string, PackedPage, ReadPage> | null = null;

  /** Starts a new store, so that a read of the old data that is still under way cannot fill it. */
  renew(): void {
    this.pages = new LRUCache({
      ...LIMITS,
      sizeCalculation: ({ body }, key) => key.length + body.plain.length + body.gzipped.length,
      fetchMethod: (_key, _stale, { context: read }) => read(),
      // A read that is evicted while under way still answers those who wait for it.
      ignoreFetchAbort: true,
    });
  }

  suspend(): void {
    this.pages = null;
  }

  /** Callers who ask for one page together share one read. */
  get(key: string, read: ReadPage): Promise<PackedPage> {
    return this.pages ? this.pages.forceFetch(key, { context: read }) : read();
  }
}
