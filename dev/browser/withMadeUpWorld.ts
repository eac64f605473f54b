import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Retailer } from '@sorte-perto/domain/retailer';

import { madeUpDraws, type MadeUpDraw } from '../operator/madeUpDraws';
import { makeUpShops } from '../shops/makeUpShops';
import { shopsAsCsv } from '../shops/shopsAsCsv';

import { chromiumOptions } from './chromium';
import { exportApp, serveExportedApp } from './exportedApp';
import { PHONE, preparePhone, type PlayerData } from './preparePhone';
import { startScratchServer } from './scratchServer';

interface World {
  shops: Retailer[];
  draws: MadeUpDraw[];
  newPhone: (player: PlayerData, options?: BrowserContextOptions) => Promise<Page>;
}

/** Runs `visit` with the exported app and a real server of 5,000 shops and a year of draws. */
export async function withMadeUpWorld(
  seed: number,
  visit: (world: World) => Promise<void>,
): Promise<void> {
  exportApp();
  const site = await serveExportedApp();
  const server = await startScratchServer(site.url);
  const browser = await chromium.launch(chromiumOptions());
  const [shops, draws] = [makeUpShops(5000, seed), madeUpDraws(new Date())];
  try {
    await Promise.all([server.loadRetailers(shopsAsCsv(shops)), server.publish(draws)]);
    await visit({
      shops,
      draws,
      async newPhone(player, options) {
        const context = await browser.newContext({ ...PHONE, ...options, baseURL: site.url });
        await preparePhone(context, server.url, player);
        return context.newPage();
      },
    });
  } finally {
    await Promise.all([browser.close(), server.close(), site.close()]);
  }
}
