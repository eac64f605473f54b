import { GAME_IDS } from '@sorte-perto/domain/games';

import type { NoticeObserver } from '../database/listenForNotices';
import { addDrawRoutes } from '../draws/routes';
import { acceptSockets } from '../push/acceptSockets';
import { addPushRoutes } from '../push/routes';
import { signalChanged, signalPublished } from '../push/signals';
import { addRetailerRoutes } from '../retailers/routes';
import type { CommandContext } from '../runCommand';

import { createApp, type App } from './createApp';
import { addHealthRoute } from './healthRoute';
import { addOpenApi } from './openApi';
import { PageCache } from './PageCache';

export interface Api {
  app: App;
  /** Keeps the caches and the sockets in step with the database. */
  observer: NoticeObserver;
}

/** The whole API, with no port or connection opened yet. */
export async function buildApi({ settings, db }: CommandContext): Promise<Api> {
  const app = await createApp(settings);
  const io = acceptSockets(app, settings);
  const caches = { draws: new PageCache(), retailers: new PageCache() };

  await addOpenApi(app);
  addDrawRoutes(app, db, caches.draws);
  addRetailerRoutes(app, db, caches.retailers);
  addPushRoutes(app, { settings, db });
  addHealthRoute(app, db);

  // Caches are renewed before any signal, or a phone would sync the old pages.
  function assumeAllChanged(): void {
    for (const cache of Object.values(caches)) cache.renew();
    signalChanged(io, GAME_IDS);
    void signalPublished(io, db, GAME_IDS);
  }

  const observer: NoticeObserver = {
    onListening: assumeAllChanged,
    onNotice(notice) {
      if (notice.subject === 'dataset') return assumeAllChanged();
      caches[notice.subject].renew();
      if (notice.subject !== 'draws') return;
      signalChanged(io, [notice.game]);
      if (notice.announced) void signalPublished(io, db, [notice.game]);
    },
    onLost() {
      for (const cache of Object.values(caches)) cache.suspend();
    },
  };
  return { app, observer };
}
