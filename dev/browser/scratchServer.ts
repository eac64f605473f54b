import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApi } from '@sorte-perto/server/api/startApi';
import type { Database } from '@sorte-perto/server/database/connect';
import { importDraws } from '@sorte-perto/server/draws/importDraws';
import { runRetailerJob } from '@sorte-perto/server/retailers/runRetailerJob';
import { readSettings } from '@sorte-perto/server/settings';
import { createTestDatabase } from '@sorte-perto/server/test/testDatabase';

export interface ScratchServer {
  url: string;
  db: Database;
  /** Runs the retailer job on a file with this content. */
  loadRetailers: (content: string, fileName?: string) => Promise<void>;
  publish: (draws: object[]) => Promise<void>;
  close: () => Promise<void>;
}

/** The real API on an empty database of its own, for journeys, benchmarks and screenshots. */
export async function startScratchServer(appUrl = ''): Promise<ScratchServer> {
  const { db, url, drop } = await createTestDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'sorte-perto-'));
  const settings = readSettings({ DATABASE_URL: url, PORT: '0', CORS_ORIGINS: appUrl });
  const api = await startApi({ db, settings });
  return {
    url: api.url,
    db,
    async loadRetailers(content, fileName = 'shops.csv') {
      const RETAILERS_SOURCE = join(folder, fileName);
      await writeFile(RETAILERS_SOURCE, content);
      await runRetailerJob(
        { db, settings: { ...settings, RETAILERS_SOURCE } },
        { allowRemovals: true },
      );
    },
    async publish(draws) {
      const { refused } = await importDraws(db, draws);
      if (refused.length > 0) throw new Error(refused.join('\n'));
    },
    async close() {
      await api.close();
      await Promise.all([drop(), rm(folder, { recursive: true })]);
    },
  };
}
