import { sortedByName } from '@sorte-perto/domain/fold';
import { retailerPageSchema } from '@sorte-perto/domain/sync';
import type { z } from 'zod';

import { allRetailers, retailerColumnsSchema, toColumns } from '../catalog/retailerColumns';

import { mergeById, positionSchema, pullChanges, type Progress } from './pullChanges';
import type { SyncClient } from './SyncClient';

export const storedRetailersSchema = retailerPageSchema
  .omit({ retailers: true })
  .extend({ position: positionSchema, columns: retailerColumnsSchema });
export type StoredRetailers = z.infer<typeof storedRetailersSchema>;

/**
 * The server's active retailers and its areas; `stored` itself when nothing changed. All are sorted
 * by name here, once, so that no screen has to.
 */
export async function updateRetailers(
  client: SyncClient,
  stored: StoredRetailers | null,
  onProgress?: (progress: Progress) => void,
): Promise<StoredRetailers> {
  const { records, afresh, lastBody, position } = await pullChanges(
    client.retailers,
    (page) => page.retailers,
    stored?.position ?? null,
    onProgress,
  );
  const known = afresh ? null : stored;
  if (known && records.length === 0) return known;
  const merged = mergeById(known ? allRetailers(known.columns) : [], records);
  return {
    position,
    columns: toColumns(sortedByName(merged.filter((retailer) => retailer.active))),
    districts: sortedByName(lastBody.districts),
    municipalities: sortedByName(lastBody.municipalities),
  };
}
