import type { Draw } from '@sorte-perto/domain/draw';
import type { RetailerPage } from '@sorte-perto/domain/sync';

type PageRequest = { since: string | null } | { next: string };

export interface Page<Body> {
  body: Body;
  datasetId: string;
  serverTime: Date;
  /** Records over all pages. */
  total: number;
  next: string | null;
}

export type PageSource<Body> = (request: PageRequest) => Promise<Page<Body>>;

/** Rejects unless a reply is whole, valid and in time. */
export interface SyncClient {
  draws: PageSource<Draw[]>;
  retailers: PageSource<RetailerPage>;
}
