import { retailerPageSchema } from '@sorte-perto/domain/sync';

import type { App } from '../api/createApp';
import type { PageCache } from '../api/PageCache';
import { addSyncRoute } from '../api/syncRoute';
import type { Database } from '../database/connect';

import { changedRetailers } from './changedRetailers';

export function addRetailerRoutes(app: App, db: Database, cache: PageCache): void {
  addSyncRoute(app, {
    path: '/sync/retailers',
    operationId: 'syncRetailers',
    summary: 'Retailers that changed, inactive ones too, and on the last page every area',
    bodySchema: retailerPageSchema,
    cache,
    read: (query) => changedRetailers(db, query),
  });
}
