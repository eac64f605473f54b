import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApi } from '@sorte-perto/server/api/startApi';
import { importDraws } from '@sorte-perto/server/draws/importDraws';
import { ingestDraws } from '@sorte-perto/server/draws/ingestDraws';
import { startWorker } from '@sorte-perto/server/jobs/startWorker';
import { runRetailerJob } from '@sorte-perto/server/retailers/runRetailerJob';
import type { CommandContext } from '@sorte-perto/server/runCommand';
import { readSettings } from '@sorte-perto/server/settings';

import { devDatabaseUrl, openDevDatabase, usesRealData } from './devDatabase';
import { fail } from './fail';
import { madeUpDraws } from './operator/madeUpDraws';
import { startOperatorSite } from './operator/startOperatorSite';
import { APP_ORIGINS, requireAppPort, serveApp } from './serveApp';
import { makeUpShops } from './shops/makeUpShops';
import { shopsAsCsv } from './shops/shopsAsCsv';

const SHOPS = { count: 5000, seed: 1 };

async function startMadeUpSources(): Promise<Record<string, string>> {
  const folder = mkdtempSync(join(tmpdir(), 'sorte-perto-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const RETAILERS_SOURCE = join(folder, 'shops.csv');
  writeFileSync(RETAILERS_SOURCE, shopsAsCsv(makeUpShops(SHOPS.count, SHOPS.seed)));
  return { RETAILERS_SOURCE, RESULTS_URL: (await startOperatorSite()).url };
}

async function loadResults(server: CommandContext): Promise<void> {
  for (const { game, summary } of (await ingestDraws(server)).games)
    console.log(`${game}: ${summary}`);
  // The operator lists 30 draws a game; the rest of the year comes as an import.
  if (!usesRealData) await importDraws(server.db, madeUpDraws(new Date()));
}

async function start(): Promise<void> {
  await requireAppPort();
  const db = await openDevDatabase();
  const environment = { ...process.env, ...(usesRealData ? {} : await startMadeUpSources()) };
  const settings = readSettings({
    ...environment,
    DATABASE_URL: devDatabaseUrl,
    CORS_ORIGINS: [environment.CORS_ORIGINS, ...APP_ORIGINS].join(),
  });
  const server = { db, settings };
  const api = await startApi(server);
  console.log('Loading data and bundling the app…');
  const app = serveApp({
    EXPO_PUBLIC_API_URL: api.url,
    EXPO_PUBLIC_REAL_DATA: usesRealData ? '1' : '',
  });

  if (settings.RETAILERS_SOURCE)
    console.log(
      `retailers: ${(await runRetailerJob(server, { allowRemovals: !usesRealData })).summary}`,
    );
  else console.log('RETAILERS_SOURCE is not set, so there are no retailers.');
  if (environment.RESULTS_URL) await loadResults(server).then(() => startWorker(server));
  else console.log('RESULTS_URL is not set, so there are no results.');

  console.log(
    `\nSorte Perto is at ${await app}\nIts API is on port ${new URL(api.url).port}. Ctrl-C stops both.`,
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
start().catch(fail);
