import type { Retailer } from '@sorte-perto/domain/retailer';
import type { RetailerPage } from '@sorte-perto/domain/sync';
import { and, count, eq, getTableColumns } from 'drizzle-orm';

import type { Database, Queryable } from '../database/connect';
import { inSnapshot, readChanges, type ChangeQuery, type Changes } from '../database/readChanges';
import { districts, municipalities } from '../geography/tables';

import { retailers } from './tables';

type Areas = Omit<RetailerPage, 'retailers'>;

export const NO_AREAS: Areas = { districts: [], municipalities: [] };

const servedRetailer = (row: typeof retailers.$inferSelect): Retailer => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

async function countedAreas(db: Queryable): Promise<Areas> {
  const retailerCount = count(retailers.id);
  const isActive = eq(retailers.active, true);
  return {
    districts: await db
      .select({ ...getTableColumns(districts), retailerCount })
      .from(districts)
      .leftJoin(retailers, and(isActive, eq(retailers.districtCode, districts.code)))
      .groupBy(districts.code)
      .orderBy(districts.code),
    municipalities: await db
      .select({ ...getTableColumns(municipalities), retailerCount })
      .from(municipalities)
      .leftJoin(retailers, and(isActive, eq(retailers.municipalityCode, municipalities.code)))
      .groupBy(municipalities.code)
      .orderBy(municipalities.code),
  };
}

export function changedRetailers(db: Database, query: ChangeQuery): Promise<Changes<RetailerPage>> {
  return inSnapshot(db, async (tx) => {
    const changes = await readChanges(tx, retailers, query);
    const isUpToDate = query.since && changes.total === 0;
    const areas = isUpToDate || changes.continuesAfter ? NO_AREAS : await countedAreas(tx);
    return { ...changes, body: { retailers: changes.body.map(servedRetailer), ...areas } };
  });
}
