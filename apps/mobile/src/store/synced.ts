import type { Draw } from '@sorte-perto/domain/draw';
import { syncStateSchema, type SyncState } from '@sorte-perto/domain/sync';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Catalog } from '@/services/catalog/Catalog';
import type { Services } from '@/services/Services';
import { chunkedValue, StorageWriteError } from '@/services/storage/chunkedValue';
import { decodeStored, encodeStored } from '@/services/storage/versioned';
import type { Progress } from '@/services/sync/pullChanges';
import { storedDrawsSchema, updateDraws, type StoredDraws } from '@/services/sync/updateDraws';
import {
  storedRetailersSchema,
  updateRetailers,
  type StoredRetailers,
} from '@/services/sync/updateRetailers';
import { oneAtATime } from '@/utils/inTurn';

const OUTCOME_KEY = 'synced/outcome';
const outcomeSchema = syncStateSchema
  .pick({ status: true, lastError: true })
  .extend({ lastSuccessAt: z.iso.datetime().nullable() });

export interface SyncedState extends SyncState {
  /** Null until downloaded. */
  catalog: Catalog | null;
  /** Newest first. */
  draws: Draw[];
  /** By the phone's clock, for Settings. The cursors are the server's. */
  lastSuccessAt: string | null;
  /** Of the retailers, while a sync runs. */
  progress: Progress | null;
  diskFull: boolean;
  online: boolean;
}

export interface SyncedStore {
  store: StoreApi<SyncedState>;
  load: () => Promise<void>;
  /** Never rejects: the outcome is in the state. */
  sync: () => Promise<void>;
}

export function createSynced({
  storage,
  syncClient,
}: Pick<Services, 'storage' | 'syncClient'>): SyncedStore {
  const drawsOnDisk = chunkedValue(storage, 'synced/draws', storedDrawsSchema);
  const retailersOnDisk = chunkedValue(storage, 'synced/retailers', storedRetailersSchema);
  let draws: StoredDraws | null = null;
  let retailers: StoredRetailers | null = null;

  const store = createStore<SyncedState>(() => ({
    catalog: null,
    draws: [],
    lastDrawSync: null,
    lastRetailerSync: null,
    status: 'idle',
    lastError: null,
    lastSuccessAt: null,
    progress: null,
    diskFull: false,
    online: true,
  }));

  function showDraws(next: StoredDraws | null): void {
    draws = next;
    if (next) store.setState({ draws: next.draws, lastDrawSync: next.position.cursor });
  }

  function showRetailers(next: StoredRetailers | null): void {
    retailers = next;
    if (!next) return;
    store.setState({ catalog: new Catalog(next), lastRetailerSync: next.position.cursor });
  }

  async function download(): Promise<void> {
    const nextDraws = await updateDraws(syncClient, draws);
    if (nextDraws !== draws) {
      await drawsOnDisk.write(nextDraws);
      showDraws(nextDraws);
    }
    const nextRetailers = await updateRetailers(syncClient, retailers, (progress) =>
      store.setState({ progress }),
    );
    if (nextRetailers !== retailers) {
      await retailersOnDisk.write(nextRetailers);
      showRetailers(nextRetailers);
    }
  }

  async function loadOutcome(): Promise<void> {
    const text = await storage.getItem(OUTCOME_KEY);
    if (text) store.setState(decodeStored(text, outcomeSchema));
  }

  const saveOutcome = (): Promise<void> =>
    storage.setItem(OUTCOME_KEY, encodeStored(outcomeSchema.parse(store.getState())));

  /** The next sync writes the outcome again. */
  const doWithoutOutcome = (): void => {};

  return {
    store,

    async load() {
      await Promise.all([
        drawsOnDisk.read().then(showDraws),
        retailersOnDisk.read().then(showRetailers),
        loadOutcome().catch(doWithoutOutcome),
      ]);
    },

    sync: oneAtATime(async () => {
      store.setState({ status: 'syncing', progress: null });
      try {
        await download();
        const lastSuccessAt = new Date().toISOString();
        store.setState({ status: 'idle', lastError: null, diskFull: false, lastSuccessAt });
      } catch (error) {
        const diskFull = error instanceof StorageWriteError;
        store.setState({ status: 'failed', lastError: String(error), diskFull });
      }
      await saveOutcome().catch(doWithoutOutcome);
    }),
  };
}
