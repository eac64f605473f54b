import { historyStart } from '@sorte-perto/domain/calendar';
import { drawSchema } from '@sorte-perto/domain/draw';

import type { App } from '../api/createApp';
import type { PageCache } from '../api/PageCache';
import { addSyncRoute } from '../api/syncRoute';
import type { Database } from '../database/connect';

import { changedDraws } from './changedDraws';

export function addDrawRoutes(app: App, db: Database, cache: PageCache): void {
  addSyncRoute(app, {
    path: '/sync/draws',
    operationId: 'syncDraws',
    summary: 'Draws of the last 52 weeks that changed',
    bodySchema: drawSchema.array(),
    cache,
    // The window moves at midnight, and no notice tells of that.
    currentScope: () => historyStart(new Date()),
    read: (query, oldestDay) => changedDraws(db, query, oldestDay),
  });
}
